import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ToggleRow, type ToggleRowProps } from './ToggleRow';

/** A panel row that is a checkbox as a whole. */
export function Checkbox(props: ToggleRowProps): ReactNode {
  const { value } = props;
  const icon = (
    <Icon icon={value ? SquareCheck : Square} size={22} color={value ? 'accent' : 'outline'} />
  );
  return <ToggleRow {...props} role="checkbox" leading={icon} />;
}
