import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReadingDetail } from '../../../core/scan/BeaconReading';
import {
  formatDistance,
  formatTenths,
  getReadingStatus,
  STATUS_LABELS,
} from '../../../core/scan/describeReading';
import { Column, Display, Icon, PALETTES, Row, SPACE, Text } from '../../../ui';
import { formatRssi, NO_VALUE } from '../readingText';
import { getStatusColor, STATUS_ICONS } from '../statusAppearance';
import { RssiChart } from './RssiChart';

interface TraceValueProps {
  readonly marker: 'dot' | 'line';
  readonly name: string;
  readonly value: string;
}

/** A trace's legend entry together with its latest value. */
function TraceValue({ marker, name, value }: TraceValueProps): ReactNode {
  return (
    <Row wrap justify="space-between" style={styles.trace}>
      <Row>
        <View style={styles[marker]} />
        <Text variant="caption" color="textSecondary">
          {name}
        </Text>
      </Row>
      <Text variant="monoCaption">{value}</Text>
    </Row>
  );
}

interface Props {
  readonly detail: ReadingDetail;
  readonly isLive: boolean;
}

export function SignalDisplay({ detail, isLive }: Props): ReactNode {
  const { distanceM, smoothedRssi } = detail;
  const status = getReadingStatus(detail);
  const color = getStatusColor(status, isLive);
  return (
    <Display graticule={false} style={styles.display}>
      <Row wrap justify="space-between">
        <Column gap="none" style={styles.bounded}>
          <Text variant="readout" color={color}>
            {distanceM === null ? NO_VALUE : formatDistance(distanceM)}
          </Text>
          <Row gap="xs">
            <Icon icon={STATUS_ICONS[status]} size={14} color={color} />
            <Text variant="captionStrong" color={color}>
              {STATUS_LABELS[status]}
              {detail.basis === 'system' && ' · system estimate'}
              {!isLive && ' · not live'}
            </Text>
          </Row>
        </Column>
        <Column gap="xs" style={styles.bounded}>
          <TraceValue marker="dot" name="Raw" value={formatRssi(detail.rssi)} />
          {smoothedRssi !== null && (
            <TraceValue marker="line" name="Smoothed" value={`${formatTenths(smoothedRssi)} dBm`} />
          )}
        </Column>
      </Row>
      <RssiChart history={detail.history} isSmoothed={smoothedRssi !== null} />
    </Display>
  );
}

const styles = StyleSheet.create({
  display: { gap: SPACE.md },
  bounded: { maxWidth: '100%' },
  trace: { rowGap: 0 },
  dot: {
    width: 4,
    height: 4,
    marginHorizontal: 4,
    borderRadius: 2,
    backgroundColor: PALETTES.display.text,
  },
  line: { width: 12, height: 2, backgroundColor: PALETTES.display.accent },
});
