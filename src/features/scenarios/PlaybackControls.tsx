import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Button, IconButton, Row, StopIcon } from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';

export const PlaybackControls = observer(function PlaybackControls({
  iconOnly,
}: {
  readonly iconOnly?: boolean;
}): ReactNode {
  const { scenarioPlayer: player } = useServices();
  const runCommand = useCommand();
  const controls = [
    player.isPlaying
      ? { label: 'Pause', name: 'Pause scenario', icon: Pause, command: () => player.pause() }
      : { label: 'Resume', name: 'Resume scenario', icon: Play, command: () => player.resume() },
    { label: 'Skip', name: 'Skip step', icon: SkipForward, command: () => player.skipStep() },
    { label: 'Stop', name: 'Stop scenario', icon: StopIcon, command: () => player.stop() },
  ];
  // Keyed by index, so that the keyboard focus stays when Pause becomes Resume.
  return (
    <Row gap={iconOnly ? 'none' : 'sm'} wrap={!iconOnly}>
      {controls.map(({ label, name, icon, command }, index) => {
        const props = { icon, onPress: () => runCommand(command) };
        return iconOnly ? (
          <IconButton key={index} {...props} label={name} />
        ) : (
          <Button key={index} {...props} label={label} grow />
        );
      })}
    </Row>
  );
});
