import Diamond from 'lucide-react-native/icons/diamond';
import FilePlay from 'lucide-react-native/icons/file-play';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { describeError } from '../../src/core/common/errors';
import { files } from '../../src/platform/files';
import { Button, ErrorText, IconButton, ListRow, Panel, Row } from '../../src/ui';
import { useLab } from '../client/LabProvider';
import { FixedBeaconDialog } from './FixedBeaconDialog';

const MAX_RECORDING_BYTE_COUNT = 50_000_000;

const SourceList = observer(function SourceList(): ReactNode {
  const { state, server } = useLab();
  const { playback, fixedBeacons } = state;
  if (!playback && fixedBeacons.length === 0) return null;
  return (
    <Panel>
      {playback && (
        <ListRow
          icon={FilePlay}
          title={playback.fileName}
          subtitle={`Playing, ${playback.elapsedSeconds} of ${playback.durationSeconds} s`}
          control={
            <IconButton
              label="Stop playback"
              icon={Square}
              onPress={() => void server.stopRecording()}
            />
          }
        />
      )}
      {fixedBeacons.map(({ name, summary }) => (
        <ListRow
          key={name}
          icon={Diamond}
          title={name}
          subtitle={summary}
          control={
            <IconButton
              label={`Remove ${name}`}
              icon={X}
              onPress={() => void server.removeStation(name)}
            />
          }
        />
      ))}
    </Panel>
  );
});

/** The transmitters that are not devices: fixed beacons and a recording. */
export function AirSources(): ReactNode {
  const { server } = useLab();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [recordingError, setRecordingError] = useState<string | null>(null);

  async function playRecording(): Promise<void> {
    setRecordingError(null);
    try {
      const file = await files.openTextFile(MAX_RECORDING_BYTE_COUNT);
      if (file) await server.playRecording(file.fileName, file.text);
    } catch (error) {
      setRecordingError(describeError(error));
    }
  }

  return (
    <>
      <Row gap="xs" wrap>
        <Button label="Fixed beacons" icon={Diamond} onPress={() => setIsDialogOpen(true)} grow />
        <Button
          label="Play a recording"
          icon={FilePlay}
          onPress={() => void playRecording()}
          grow
        />
      </Row>
      {recordingError !== null && <ErrorText>{recordingError}</ErrorText>}
      <SourceList />
      <FixedBeaconDialog visible={isDialogOpen} onClose={() => setIsDialogOpen(false)} />
    </>
  );
}
