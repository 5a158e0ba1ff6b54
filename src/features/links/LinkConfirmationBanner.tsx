import Link from 'lucide-react-native/icons/link';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Banner, Button, Row } from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';

const SETTING_HINT = 'To skip this question, turn on “Allow automation links” in Settings.';

/** Not a dialog: a link can arrive while a dialog or sheet is open, and iOS presents only one modal. */
export const LinkConfirmationBanner = observer(function LinkConfirmationBanner(): ReactNode {
  const { linkHandler } = useServices();
  const runCommand = useCommand();
  if (!linkHandler.pendingCommand) return null;

  const { title, details = [] } = linkHandler.pendingCommand;
  return (
    <Banner
      tone="warning"
      icon={Link}
      title={`${title} from a link?`}
      detail={[...details, SETTING_HINT].join('\n')}
      actions={
        <Row wrap justify="flex-end">
          <Button label="Cancel" onPress={() => linkHandler.dismissCommand()} />
          <Button
            label={title}
            variant="primary"
            onPress={() => runCommand(() => linkHandler.confirmCommand())}
          />
        </Row>
      }
    />
  );
});
