import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ARROW_KEY_PROPS } from './host/keyHandlers';
import { Icon } from './Icon';
import { RowText, useRowStyles } from './ListRow';
import { Panel } from './Panel';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value extends string> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly { value: Value; label: string; description?: string }[];
  readonly value: Value | null;
  readonly onValueChange: (value: Value) => void;
}

/** One of several options, as rows in a panel. */
export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onValueChange,
}: ChoiceProps<Value>): ReactNode {
  const rowStyles = useRowStyles();
  return (
    <View role="radiogroup" aria-label={label} {...ARROW_KEY_PROPS}>
      <Panel>
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              accessibilityLabel={[option.label, option.description].filter(Boolean).join(', ')}
              aria-checked={isChecked}
              onPress={() => onValueChange(option.value)}
              style={rowStyles.row}
            >
              <Icon
                icon={isChecked ? CircleCheck : Circle}
                color={isChecked ? 'accent' : 'outline'}
              />
              <RowText title={option.label} subtitle={option.description} />
            </Touchable>
          );
        })}
      </Panel>
    </View>
  );
}
