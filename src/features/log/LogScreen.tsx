import { useLocalSearchParams } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount, formatInteger } from '../../core/common/text';
import type { LogEventType } from '../../core/log/LogEvent';
import { CSV_MIME_TYPE } from '../../core/recording/formatCsv';
import { createFileName } from '../../core/system/createFileName';
import {
  Button,
  Column,
  EmptyState,
  Screen,
  ScrollArea,
  SectionLabel,
  SPACE,
  Toolbar,
  useConfirm,
  useIsCompact,
} from '../../ui';
import { formatDateTime } from '../shell/formatTime';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { LogEventList } from './LogEventList';
import { serializeLogCsv } from './serializeLogCsv';
import { SessionPickerButton } from './SessionPickerButton';
import { TypeFilterButton } from './TypeFilterButton';
import { useSessionEvents } from './useSessionEvents';

export const LogScreen = observer(function LogScreen(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const { files, log, notices } = useServices();
  const runCommand = useCommand();
  const confirm = useConfirm();
  const isCompact = useIsCompact();
  const [sessionId, setSessionId] = useState(log.session.id);
  const [selectedTypes, setSelectedTypes] = useState<readonly LogEventType[]>([]);
  const [linkedEventId, setLinkedEventId] = useState<string>();
  const session = log.earlierSessions.find(({ id }) => id === sessionId) ?? log.session;
  const sessionEvents = useSessionEvents(session.id);
  const eventCount = sessionEvents?.length ?? 0;
  const isFiltered = selectedTypes.length > 0;
  const events = useMemo(
    () => (sessionEvents ?? []).filter(({ type }) => !isFiltered || selectedTypes.includes(type)),
    [sessionEvents, isFiltered, selectedTypes],
  );
  const linkedEvent = events.find(({ id }) => id === linkedEventId);

  useEffect(() => {
    if (eventId === undefined) return;
    runCommand(async () => {
      const [event] = await log.findEvents([eventId]);
      if (!event) return notices.showInfo('That event is no longer in the log');
      setSessionId(event.sessionId);
      setSelectedTypes([]);
      setLinkedEventId(event.id);
    });
  }, [eventId, log, notices, runCommand]);

  function shareEvents(): Promise<void> {
    const fileName = createFileName(`beacon log ${formatDateTime(session.startedAt)}`, 'csv');
    return files.shareTextFile({ fileName, text: serializeLogCsv(events) }, CSV_MIME_TYPE);
  }

  async function clearSession(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clear this session’s log?',
      message: `This deletes ${formatCount(eventCount, 'event')}${isFiltered ? ', including any that the filter hides' : ''}. It cannot be undone.`,
      confirmLabel: 'Clear log',
      destructive: true,
    });
    if (isConfirmed) await log.clearSession(session.id);
  }

  return (
    <Screen
      title="Log"
      scroll={false}
      subheader={
        <Column gap={isCompact ? 'xs' : 'lg'}>
          <Toolbar>
            <SessionPickerButton session={session} onChange={setSessionId} />
            <TypeFilterButton
              events={sessionEvents ?? []}
              selectedTypes={selectedTypes}
              onChange={setSelectedTypes}
            />
          </Toolbar>
          {eventCount > 0 && (
            <SectionLabel>
              {isFiltered && `${formatInteger(events.length)} of `}
              {formatCount(eventCount, 'event')}
              {!isCompact && ` · ${formatDateTime(session.startedAt)}`}
            </SectionLabel>
          )}
        </Column>
      }
      actions={
        <>
          <Button
            label="Clear"
            icon={Trash}
            variant="plain"
            disabled={eventCount === 0}
            onPress={() => runCommand(clearSession)}
          />
          <Button
            label="Share"
            icon={Share}
            variant="plain"
            disabled={events.length === 0}
            onPress={() => runCommand(shareEvents)}
          />
        </>
      }
    >
      {events.length > 0 && (
        <LogEventList
          key={[session.id, linkedEvent?.id, ...selectedTypes].join()}
          events={events}
          linkedEventId={linkedEvent?.id}
        />
      )}
      {sessionEvents && events.length === 0 && (
        <ScrollArea contentContainerStyle={styles.empty}>
          {eventCount > 0 ? (
            <EmptyState icon={ListFilter} tone="neutral" title="No events match the filter">
              <Button label="Show all events" onPress={() => setSelectedTypes([])} />
            </EmptyState>
          ) : (
            <EmptyState
              icon={ScrollText}
              title="No events yet"
              description="Start a broadcast or a scan. What happens appears here, to the millisecond."
            />
          )}
        </ScrollArea>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: SPACE.lg },
});
