import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Button, Dialog, Panel, Text } from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';

export const LinkConfirmationDialog = observer(function LinkConfirmationDialog(): ReactNode {
  const { linkHandler } = useServices();
  const runCommand = useCommand();
  if (!linkHandler.pendingCommand) return null;

  const { title, details } = linkHandler.pendingCommand;
  const dismissCommand = (): void => linkHandler.dismissCommand();
  return (
    <Dialog
      title={`${title} from a link?`}
      onClose={dismissCommand}
      actions={
        <>
          <Button label="Cancel" onPress={dismissCommand} />
          <Button
            label={title}
            variant="primary"
            onPress={() => runCommand(() => linkHandler.confirmCommand())}
          />
        </>
      }
    >
      {details && (
        <Panel padded>
          <Text variant="monoCaption">{details.join('\n')}</Text>
        </Panel>
      )}
      <Text color="textSecondary">
        To run links without this question, turn on “Allow automation links” in Settings.
      </Text>
    </Dialog>
  );
});
