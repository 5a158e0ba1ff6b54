import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { RADIUS, SPACE } from './theme/metrics';
import { PALETTES } from './theme/palettes';
import { PaletteContext, useColors } from './theme/useColors';

const CELL_SIZE = 16;

/** A faint grid that fills its parent. */
function Graticule(): ReactNode {
  const colors = useColors();
  const patternId = useId();
  return (
    <View aria-hidden style={styles.graticule}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={CELL_SIZE}
            height={CELL_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={`M0 ${CELL_SIZE - 0.5}H${CELL_SIZE - 0.5}V0`}
              fill="none"
              stroke={colors.hairline}
              strokeOpacity={0.55}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

interface Props extends ViewProps {
  /** False for a chart that draws a grid of its own. */
  readonly graticule?: boolean;
}

/** A dark container for live values. Its descendants use the display palette. */
export function Display({ graticule = true, style, children, ...viewProps }: Props): ReactNode {
  return (
    <PaletteContext value={PALETTES.display}>
      <View {...viewProps} style={[styles.display, style]}>
        {graticule && <Graticule />}
        {children}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  display: {
    padding: SPACE.lg,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: PALETTES.display.hairline,
    backgroundColor: PALETTES.display.background,
    overflow: 'hidden',
  },
  graticule: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
