import { useId, type ReactNode } from 'react';

import { RowText, useRowStyles } from './ListRow';
import { Touchable } from './Touchable';

export interface ToggleRowProps {
  readonly label: string;
  /** A longer name, which must start with `label`. */
  readonly accessibilityLabel?: string;
  readonly description?: string;
  readonly value: boolean;
  readonly onValueChange: (value: boolean) => void;
  readonly disabled?: boolean;
  /** Static content at the end of the row. */
  readonly trailing?: ReactNode;
  /** Further lines below the description. */
  readonly children?: ReactNode;
}

interface Props extends ToggleRowProps {
  readonly role: 'checkbox' | 'switch';
  readonly leading?: ReactNode;
}

/** The base of `Checkbox` and `SwitchRow`. */
export function ToggleRow({
  role,
  label,
  accessibilityLabel = label,
  description,
  value,
  onValueChange,
  disabled,
  leading,
  trailing,
  children,
}: Props): ReactNode {
  const rowStyles = useRowStyles();
  const descriptionId = useId();
  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={description}
      aria-describedby={description && descriptionId}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[rowStyles.row, disabled && { opacity: 0.5 }]}
    >
      {leading}
      <RowText title={label} subtitle={description} subtitleId={descriptionId}>
        {children}
      </RowText>
      {trailing}
    </Touchable>
  );
}
