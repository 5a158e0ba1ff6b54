import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton } from './Button';
import { Column, Row } from './Flex';
import { SliderTrack } from './host/SliderTrack';
import type { SliderTrackProps } from './host/SliderTrackProps';
import { Text } from './Text';

interface Props extends SliderTrackProps {
  readonly hint?: string;
}

export function Slider({ hint, onValueChange, ...trackProps }: Props): ReactNode {
  const { label, value, valueText, min, max, step } = trackProps;

  function changeValue(rawValue: number): void {
    // Rounding removes the binary error of fractional steps, as in 2.1 + 0.1.
    const nextValue = Math.min(max, Math.max(min, Number(rawValue.toFixed(4))));
    if (nextValue !== value) onValueChange(nextValue);
  }

  return (
    <Column gap="xs">
      <Row justify="space-between" wrap aria-hidden>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="monoStrong">{valueText}</Text>
      </Row>
      <Row gap="xs">
        <IconButton
          label={`Decrease ${label}`}
          icon={Minus}
          onPress={() => changeValue(value - step)}
        />
        <SliderTrack {...trackProps} onValueChange={changeValue} />
        <IconButton
          label={`Increase ${label}`}
          icon={Plus}
          onPress={() => changeValue(value + step)}
        />
      </Row>
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
