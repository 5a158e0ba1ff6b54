import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactNode } from 'react';

import { Button, Row } from '../../ui';
import { AppearAtDialog } from './AppearAtDialog';

interface Props {
  readonly onApply: (measuredPower: number) => void;
  /** Distinguishes two of these buttons on one screen. It must start with "Appear at". */
  readonly accessibilityLabel?: string;
}

/** Opens a dialog that computes a measured power from a distance. */
export function AppearAtButton({ onApply, accessibilityLabel }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row>
      <Button
        label="Appear at…"
        accessibilityLabel={accessibilityLabel}
        icon={Ruler}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AppearAtDialog onApply={onApply} onClose={() => setIsOpen(false)} />}
    </Row>
  );
}
