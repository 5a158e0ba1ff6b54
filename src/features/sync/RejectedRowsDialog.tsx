import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { getRowKey } from '../../core/sync/syncRow';
import { Button, Dialog, ListRow, Text } from '../../ui';
import { useServices } from '../shell/useServices';
import { describeRow } from './describeRow';

export const RejectedRowsDialog = observer(function RejectedRowsDialog({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactNode {
  const { replica } = useServices();
  return (
    <Dialog
      title="Items not synced"
      onClose={onClose}
      actions={<Button label="Close" onPress={onClose} />}
      list={{
        items: replica.outbox.listRejectedRows(),
        getKey: ({ row }) => getRowKey(row),
        renderItem: ({ row, reason }) => <ListRow title={describeRow(row)} subtitle={reason} />,
      }}
    >
      <Text color="textSecondary">
        These stay on this device. Editing one, or Sync now, sends it again.
      </Text>
    </Dialog>
  );
});
