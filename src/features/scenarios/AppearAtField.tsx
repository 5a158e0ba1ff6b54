import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactNode } from 'react';

import { Button, Row } from '../../ui';
import { AppearAtDialog } from './AppearAtDialog';

interface Props {
  readonly onApply: (measuredPower: number) => void;
  /** Tells two of these buttons on one screen apart. It must start with "Appear at". */
  readonly accessibilityLabel?: string;
}

/** Stands beside a measured power field, and fills it from a distance. */
export function AppearAtField({ onApply, accessibilityLabel }: Props): ReactNode {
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
