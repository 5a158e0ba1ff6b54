import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORMAT_NAMES } from '../../../core/frames/Frame';
import { describeOtherFrame, STATUS_LABELS } from '../../../core/scan/describeReading';
import type { ScanSession } from '../../../core/scan/ScanSession';
import { Badge, Row, SPACE, Text } from '../../../ui';
import { formatRssi, formatSeenTime } from '../readingText';
import { STATUS_ICONS } from '../statusAppearance';

interface Props {
  readonly session: ScanSession;
  readonly readingKey: string;
}

/** Anyone nearby can broadcast a URL, so it is selectable text and never a link. */
export const OtherFormatRow = observer(function OtherFormatRow(props: Props): ReactNode {
  const reading = props.session.getOtherReading(props.readingKey);
  if (!reading) return null;
  const [identity, fields] = describeOtherFrame(reading.frame);
  const isLive = props.session.stoppedAt === null && !reading.stale;
  const color = isLive ? 'text' : 'textSecondary';
  return (
    <View style={styles.row}>
      <Row wrap justify="space-between" style={styles.title}>
        <Row wrap>
          <Text variant="bodyStrong" color={color}>
            {FORMAT_NAMES[reading.frame.type]}
          </Text>
          {reading.stale && (
            <Badge label={STATUS_LABELS.stale} icon={STATUS_ICONS.stale} tone="warning" />
          )}
        </Row>
        <Text variant="monoCaption" color="textSecondary">
          {formatRssi(reading.rssi)}
        </Text>
      </Row>
      <Text variant="monoCaption" color={color} selectable>
        {identity}
      </Text>
      <Text variant="caption" color="textSecondary">
        {fields}
      </Text>
      <Text variant="monoCaption" color="textSecondary">
        {[formatSeenTime(reading.lastSeenAt), reading.address].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: 10 },
  title: { rowGap: 0 },
});
