import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE } from './theme/metrics';
import { TONE_COLORS, type Tone } from './theme/palettes';
import { useColors } from './theme/useColors';

interface Props {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: Props): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      gap="xs"
      style={[
        styles.badge,
        { backgroundColor: colors[background], borderColor: `${colors[foreground]}55` },
      ]}
    >
      <Icon icon={icon} size={14} color={foreground} />
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.xs + 2, paddingVertical: 1, borderWidth: 1, borderRadius: 4 },
});
