import CircleStop from 'lucide-react-native/icons/circle-stop';
import Disc from 'lucide-react-native/icons/disc-2';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { formatCount, formatInteger } from '../../../core/common/text';
import { MAX_RECORDED_PACKET_COUNT } from '../../../core/recording/ScanRecorder';
import { Button, IconButton, ListRow, useConfirm } from '../../../ui';
import { useCommand } from '../../shell/useCommand';
import { useServices } from '../../shell/useServices';

/** Returns a function that discards the recording once the user has confirmed it. */
function useDiscardRecording(): () => Promise<void> {
  const { scanRecorder } = useServices();
  const confirm = useConfirm();
  return async () => {
    const isConfirmed = await confirm({
      title: 'Discard the recording?',
      message: 'The app keeps one recording, and no other copy of it.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (isConfirmed) await scanRecorder.discardRecording();
  };
}

export const RecordButton = observer(function RecordButton(): ReactNode {
  const { scanner, scanRecorder } = useServices();
  const runCommand = useCommand();
  const discardRecording = useDiscardRecording();
  if (!scanner.isScanning) return null;

  async function replaceRecording(): Promise<void> {
    if (scanRecorder.phase === 'finished') await discardRecording();
    await scanRecorder.startRecording();
  }

  return scanRecorder.phase === 'recording' ? (
    <Button
      label="Finish"
      accessibilityLabel="Finish recording"
      icon={CircleStop}
      variant="plain"
      onPress={() => scanRecorder.stopRecording()}
    />
  ) : (
    <Button
      label="Record"
      icon={Disc}
      variant="plain"
      onPress={() => runCommand(replaceRecording)}
    />
  );
});

/** The recording that is running, or the finished one. */
export const RecordingRow = observer(function RecordingRow(): ReactNode {
  const { scanRecorder } = useServices();
  const runCommand = useCommand();
  const discardRecording = useDiscardRecording();
  const { packetCount } = scanRecorder;

  if (scanRecorder.phase === 'recording') {
    const limit = formatCount(MAX_RECORDED_PACKET_COUNT, 'packet');
    return (
      <ListRow
        icon={Disc}
        title="Recording"
        subtitle={`${formatInteger(packetCount)} of up to ${limit}`}
      />
    );
  }
  return (
    <ListRow
      icon={FileSpreadsheet}
      title={`Recorded ${formatCount(packetCount, 'packet')}`}
      subtitle={scanRecorder.isFull ? 'Stopped at the limit' : 'Ready to share as CSV'}
      control={
        <>
          <IconButton
            label="Share recording"
            icon={Share}
            onPress={() => runCommand(() => scanRecorder.shareRecording())}
          />
          <IconButton
            label="Discard recording"
            icon={Trash}
            onPress={() => runCommand(discardRecording)}
          />
        </>
      }
    />
  );
});
