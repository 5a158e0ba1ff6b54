import type { ReactNode } from 'react';

import { Button, Dialog, Text } from '../../src/ui';
import { useLab } from '../client/LabProvider';
import type { PromptId } from '../system/PermissionPrompter';

const QUESTIONS: Record<PromptId, string> = {
  bluetooth: 'Allow this app to use Bluetooth?',
  location: 'Allow this app to use your location while it is open?',
  'always-location': 'Allow this app to use your location all the time?',
  notifications: 'Allow this app to send you notifications?',
};

interface Props {
  readonly name: string;
  readonly promptId: PromptId;
}

export function PermissionPrompt({ name, promptId }: Props): ReactNode {
  const { server } = useLab();
  const sendAnswer = (isAllowed: boolean): void =>
    void server.answerPrompt(name, promptId, isAllowed);
  return (
    <Dialog
      title={QUESTIONS[promptId]}
      onClose={() => sendAnswer(false)}
      actions={
        <>
          <Button label="Deny" onPress={() => sendAnswer(false)} grow />
          <Button label="Allow" variant="primary" onPress={() => sendAnswer(true)} grow />
        </>
      }
    >
      <Text variant="caption" color="textSecondary">
        On a real phone, the system asks this.
      </Text>
    </Dialog>
  );
}
