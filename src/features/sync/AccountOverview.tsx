import CircleUser from 'lucide-react-native/icons/circle-user';
import List from 'lucide-react-native/icons/list';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import type { Owner } from '../../core/sync/Ownership';
import type { SyncLoop } from '../../core/sync/SyncLoop';
import { Button, Column, ErrorText, ListRow, Panel, Screen, Section, useConfirm } from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { RejectedRowsDialog } from './RejectedRowsDialog';
import { SyncStatusRow } from './SyncStatusRow';
import { useServerCall } from './useServerCall';

export const DELETION_EFFECT =
  'Deleting the account erases your address and synced data from the server. Your devices keep their data and are signed out.';

interface Props {
  readonly user: Owner;
  readonly loop: SyncLoop;
}

export const AccountOverview = observer(function AccountOverview({ user, loop }: Props): ReactNode {
  const { account, replica } = useServices();
  const runCommand = useCommand();
  const confirm = useConfirm();
  const deletion = useServerCall();
  const [isRejectedListOpen, setIsRejectedListOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `${DELETION_EFFECT} To confirm, enter the code that will be sent to ${user.email}.`,
      confirmLabel: 'Send code',
    });
    if (isConfirmed) deletion.startCall(() => account.requestDeletionCode());
  }

  return (
    <Screen title="Account" backHref="/settings">
      <Panel>
        <ListRow icon={CircleUser} title={user.email} subtitle={user.serverUrl} />
        <SyncStatusRow loop={loop} />
        {replica.outbox.rejectedCount > 0 && (
          <ListRow
            icon={List}
            title="Items not synced"
            subtitle="See what the server refused, and why"
            onPress={() => setIsRejectedListOpen(true)}
          />
        )}
      </Panel>
      <Section
        title="This device"
        note="Signing out keeps your data here. Unsent changes go out when you sign in again."
      >
        <Button
          label="Sign out"
          icon={LogOut}
          onPress={() => runCommand(() => account.signOut())}
        />
      </Section>
      <Column>
        <Button
          label="Delete account"
          icon={Trash}
          variant="danger"
          busy={deletion.isPending}
          onPress={() => runCommand(confirmDeletion)}
        />
        {deletion.error !== undefined && <ErrorText>{deletion.error}</ErrorText>}
      </Column>
      {isRejectedListOpen && <RejectedRowsDialog onClose={() => setIsRejectedListOpen(false)} />}
    </Screen>
  );
});
