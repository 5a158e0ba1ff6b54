import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { formatDbm, formatSigned } from '../../../core/common/text';
import type { HistoryEntry } from '../../../core/scan/BeaconReading';
import { HISTORY_SECONDS } from '../../../core/scan/RssiHistory';
import { Column, PALETTES, Row, Text, useFontScale } from '../../../ui';
import { getAxisTicks, getChartPaths } from './chartGeometry';

const COLORS = PALETTES.display;
const PLOT_HEIGHT = 150;
/** Half a label's line height, so that each label is centered on its grid line. */
const VERTICAL_INSET = 9;
const HORIZONTAL_INSET = 3;

function summarizeHistory(history: readonly HistoryEntry[]): string {
  if (history.length === 0) return `No packets in the last ${HISTORY_SECONDS} seconds.`;
  const values = history.map(({ rssi }) => rssi);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const mean = Math.round(values.reduce((sum, rssi) => sum + rssi, 0) / values.length);
  const range =
    min === max
      ? `steady at ${formatDbm(min)}`
      : `from ${formatSigned(min)} to ${formatDbm(max)}, ${formatSigned(mean)} on average`;
  return `Heard in ${history.length} of the last ${HISTORY_SECONDS} seconds, ${range}.`;
}

interface Props {
  readonly history: readonly HistoryEntry[];
  readonly isSmoothed: boolean;
}

/** The 60-second history. It belongs inside a `Display`. */
export function RssiChart({ history, isSmoothed }: Props): ReactNode {
  const fontScale = useFontScale();
  const [width, setWidth] = useState(0);
  const plotHeight = PLOT_HEIGHT * Math.max(1, fontScale * 0.75);
  const inset = VERTICAL_INSET * fontScale;
  const ticks = getAxisTicks(history);
  const paths = getChartPaths(
    history,
    ticks,
    Math.max(0, width - 2 * HORIZONTAL_INSET),
    plotHeight,
  );
  const rawColor = isSmoothed ? COLORS.text : COLORS.accent;

  return (
    <Column>
      <View accessible role="img" aria-label={`RSSI chart of the last ${HISTORY_SECONDS} seconds`}>
        <Row gap="xs" align="stretch">
          <Column gap="none" align="flex-end" justify="space-between">
            {ticks.map((dbm) => (
              <Text key={dbm} variant="monoCaption" color="textSecondary">
                {formatSigned(dbm)}
              </Text>
            ))}
          </Column>
          <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
            <Svg width="100%" height={plotHeight + 2 * inset}>
              <G
                transform={`translate(${HORIZONTAL_INSET} ${inset})`}
                fill="none"
                strokeLinecap="round"
                strokeLinejoin="round"
              >
                <Path d={paths.grid} stroke={COLORS.hairline} />
                <Path d={paths.rawLine} stroke={rawColor} strokeOpacity={isSmoothed ? 0.2 : 0.6} />
                {isSmoothed && (
                  <Path d={paths.smoothedLine} stroke={COLORS.accent} strokeWidth={2} />
                )}
                <Path d={paths.rawDots} stroke={rawColor} strokeWidth={3} />
              </G>
            </Svg>
          </View>
        </Row>
        <Row justify="space-between">
          <Text variant="monoCaption" color="textSecondary">
            {HISTORY_SECONDS} s ago
          </Text>
          <Text variant="monoCaption" color="textSecondary">
            now
          </Text>
        </Row>
      </View>
      <Text variant="caption" color="textSecondary">
        {summarizeHistory(history)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ plot: { flex: 1 } });
