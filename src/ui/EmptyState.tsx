import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Column, Row } from './Flex';
import { useIsCompact } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme/metrics';
import { TONE_COLORS, type Tone } from './theme/palettes';
import { useColors } from './theme/useColors';

const WIDTH = 200;
const HEIGHT = 120;
const CELL_SIZE = 20;
const TICK_SPACING = 5;

function repeatPath(length: number, spacing: number, drawAt: (offset: number) => string): string {
  const count = length / spacing - 1;
  return Array.from({ length: count }, (_, index) => drawAt((index + 1) * spacing)).join('');
}

const GRATICULE_PATH =
  repeatPath(WIDTH, CELL_SIZE, (x) => `M${x} 0V${HEIGHT}`) +
  repeatPath(HEIGHT, CELL_SIZE, (y) => `M0 ${y}H${WIDTH}`) +
  repeatPath(HEIGHT, TICK_SPACING, (y) => `M${WIDTH / 2 - 3} ${y}h6`);

interface Props {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly description?: string;
  readonly tone?: Tone;
  readonly headingLevel?: 1 | 2;
  /** Buttons for the next step. */
  readonly children?: ReactNode;
}

/** An icon on a flat trace, with what to do next. */
export function EmptyState(props: Props): ReactNode {
  const { icon: Glyph, title, description, tone = 'accent', headingLevel = 2, children } = props;
  const colors = useColors();
  const isCompact = useIsCompact();
  const traceColor = colors[TONE_COLORS[tone].foreground];
  return (
    <Column align="center" justify="center" style={styles.container}>
      <View aria-hidden style={isCompact ? styles.hidden : styles.illustration}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Rect
            x={0.5}
            y={0.5}
            width={WIDTH - 1}
            height={HEIGHT - 1}
            rx={RADIUS}
            fill={colors.panel}
            stroke={colors.hairline}
          />
          <Path d={GRATICULE_PATH} stroke={colors.hairline} strokeOpacity={0.75} />
          <Path d={`M1 ${HEIGHT / 2}H${WIDTH - 1}`} stroke={traceColor} strokeWidth={1.5} />
          <Circle
            cx={WIDTH / 2}
            cy={HEIGHT / 2}
            r={30}
            fill={colors[TONE_COLORS[tone].background]}
            stroke={traceColor}
            strokeWidth={1.5}
          />
        </Svg>
        <View style={styles.icon}>
          <Glyph size={28} color={traceColor} strokeWidth={1.6} />
        </View>
      </View>
      <Text variant="heading" headingLevel={headingLevel} style={styles.centered}>
        {title}
      </Text>
      {description !== undefined && (
        <Text color="textSecondary" style={styles.centered}>
          {description}
        </Text>
      )}
      {children && (
        <Row wrap justify="center" style={styles.actions}>
          {children}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.sm,
  },
  hidden: { display: 'none' },
  illustration: { marginBottom: SPACE.md },
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  centered: { flexShrink: 0, textAlign: 'center' },
  actions: { marginTop: SPACE.md },
});
