import { useState, type ReactNode } from 'react';

import { Button, Dialog, TextField } from '../../src/ui';
import { useLab } from '../client/LabProvider';
import { LOBBY_UUID } from '../demo/demoGroups';

const LINK_PREFIX = 'blebeacon://';
const EXAMPLE_LINK = `${LINK_PREFIX}broadcast/start?uuid=${LOBBY_UUID}&major=1&minor=7`;

interface Props {
  readonly name: string;
  readonly visible: boolean;
  readonly onClose: () => void;
}

/** Opens an automation link on a device, as adb or Shortcuts would. */
export function LinkDialog({ name, visible, onClose }: Props): ReactNode {
  const { server } = useLab();
  const [text, setText] = useState(EXAMPLE_LINK);
  const url = text.trim();
  // A system passes only the app's own scheme to the app.
  const isAppLink = url.toLowerCase().startsWith(LINK_PREFIX);

  function openLink(): void {
    if (!isAppLink) return;
    onClose();
    void server.openLink(name, url);
  }

  return (
    <Dialog
      visible={visible}
      title={`Open a link on ${name}`}
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" variant="plain" onPress={onClose} />
          <Button label="Open" variant="primary" disabled={!isAppLink} onPress={openLink} />
        </>
      }
    >
      <TextField
        label="Link"
        kind="url"
        hint="Beacons and scenarios have a “Copy link” button."
        error={isAppLink ? undefined : `A link to this app starts with ${LINK_PREFIX}`}
        value={text}
        onChangeText={setText}
        onSubmit={openLink}
        numberOfLines={3}
        multiline
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
