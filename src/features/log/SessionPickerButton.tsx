import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { MAX_SESSION_COUNT } from '../../core/log/EventLog';
import type { LogSession } from '../../core/log/LogEvent';
import { Button, Dialog, RadioGroup, Text } from '../../ui';
import { formatDateTime } from '../shell/formatTime';
import { useServices } from '../shell/useServices';

interface Props {
  readonly session: LogSession;
  readonly onChange: (sessionId: string) => void;
}

export const SessionPickerButton = observer(function SessionPickerButton({
  session,
  onChange,
}: Props): ReactNode {
  const { log } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const getLabel = ({ id }: LogSession): string =>
    id === log.session.id ? 'This session' : 'Earlier session';

  return (
    <>
      <Button
        label={getLabel(session)}
        accessibilityLabel={`${getLabel(session)}, choose a session`}
        icon={CalendarClock}
        onPress={() => setIsOpen(true)}
        grow
      />
      {isOpen && (
        <Dialog
          title="Sessions"
          onClose={closeDialog}
          actions={<Button label="Cancel" onPress={closeDialog} />}
        >
          <Text variant="caption" color="textSecondary">
            A session begins when the app launches. The last {MAX_SESSION_COUNT} are kept.
          </Text>
          <RadioGroup
            label="Session"
            options={[log.session, ...log.earlierSessions].map((option) => ({
              value: option.id,
              label: getLabel(option),
              description: formatDateTime(option.startedAt),
            }))}
            value={session.id}
            onValueChange={(sessionId) => {
              onChange(sessionId);
              closeDialog();
            }}
          />
        </Dialog>
      )}
    </>
  );
});
