import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getUuidPrefix } from '../../core/beacon/identity';
import type { LogEvent } from '../../core/log/LogEvent';
import { Badge, createStyles, Icon, Row, SPACE, Text, useIsCompact } from '../../ui';
import { formatDate, formatEventTime } from '../shell/formatTime';
import { EVENT_TYPE_STYLES, formatEventType } from './eventTypes';

interface Props {
  readonly event: LogEvent;
  readonly isLinked: boolean;
  readonly showsDate: boolean;
}

export const LogEventRow = memo(function LogEventRow({
  event,
  isLinked,
  showsDate,
}: Props): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { icon, color } = EVENT_TYPE_STYLES[event.type];
  const uuidPrefix = event.uuid === null ? '' : getUuidPrefix(event.uuid);
  return (
    <View accessible testID="log-event" style={[styles.row, isLinked && styles.linked]}>
      <Row wrap justify="space-between" style={styles.legend}>
        <Row>
          <Icon icon={icon} size={15} color={color} />
          <Text variant="monoCaption" color={color}>
            {formatEventType(event.type, isCompact)}
          </Text>
        </Row>
        <Text variant="monoCaption" color="textSecondary">
          {showsDate && `${formatDate(event.at)} `}
          {formatEventTime(event.at)}
        </Text>
      </Row>
      <Row wrap justify="space-between" style={styles.legend}>
        <Text>{event.message}</Text>
        {!event.message.includes(uuidPrefix) && (
          <Text variant="monoCaption" color="textSecondary">
            {uuidPrefix}
          </Text>
        )}
      </Row>
      {isLinked && (
        <Row>
          <Badge label="Selected event" icon={Bell} tone="accent" />
        </Row>
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: { gap: 2, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + 2 },
  linked: { backgroundColor: colors.accentSurface },
  legend: { rowGap: 2 },
}));
