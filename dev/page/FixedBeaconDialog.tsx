import { useMemo, useState, type ReactNode } from 'react';

import { describeError } from '../../src/core/common/errors';
import { Banner, Button, Dialog, Text, TextField } from '../../src/ui';
import {
  findPayloadWarning,
  parsePayloadText,
  summarizePayloads,
  type PayloadWarning,
} from '../air/payloadText';
import { useLab } from '../client/LabProvider';

const EXAMPLE_PAYLOAD = '0201061aff4c000215e2c56db5dffb48d2b060d0f5a71096e000010007c5';

interface Preview {
  readonly summary?: string;
  readonly error?: string;
  readonly warning?: PayloadWarning;
}

function createPreview(text: string): Preview {
  if (text.trim() === '') return {};
  try {
    const payloads = parsePayloadText(text);
    return { summary: summarizePayloads(payloads), warning: findPayloadWarning(payloads) };
  } catch (error) {
    return { error: describeError(error) };
  }
}

interface Props {
  readonly visible: boolean;
  readonly onClose: () => void;
}

/** Stays mounted while it is closed, so that Escape loses no pasted text. */
export function FixedBeaconDialog({ visible, onClose }: Props): ReactNode {
  const { server } = useLab();
  const [text, setText] = useState('');
  const { summary, error, warning } = useMemo(() => createPreview(text), [text]);

  function addBeacons(): void {
    void server.addFixedBeacons(text);
    setText('');
    onClose();
  }

  return (
    <Dialog
      visible={visible}
      title="Add fixed beacons"
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" variant="plain" onPress={onClose} />
          <Button
            label="Add"
            variant="primary"
            disabled={summary === undefined}
            onPress={addBeacons}
          />
        </>
      }
    >
      <Text color="textSecondary">
        Paste captured advertising payloads in hex, one per line. They are sent unchanged, ten times
        a second, from one spot on the floor.
      </Text>
      <TextField
        label="Payloads"
        kind="code"
        placeholder={EXAMPLE_PAYLOAD}
        value={text}
        onChangeText={setText}
        hint={summary}
        error={error}
        numberOfLines={6}
        multiline
        autoFocus
      />
      {warning && <Banner tone="warning" {...warning} />}
    </Dialog>
  );
}
