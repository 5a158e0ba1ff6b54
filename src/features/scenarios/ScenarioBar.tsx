import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCountdown } from '../../core/scenario/describe';
import { Column, Icon, Row, SPACE, Text, Touchable, useAnnouncement, useIsCompact } from '../../ui';
import { useServices } from '../shell/useServices';
import { PlaybackControls } from './PlaybackControls';
import { getPlaybackStatus } from './playbackStatus';
import { getScenarioHref } from './routes';
import { useElapsedMs } from './useElapsedMs';

/** The content of the on-air bar while a scenario is playing or paused. */
export const ScenarioBar = observer(function ScenarioBar(): ReactNode {
  const { access, broadcaster, scenarioPlayer } = useServices();
  const { playback } = scenarioPlayer;
  const elapsedMs = useElapsedMs(playback);
  const isCompact = useIsCompact();
  const interruption = playback?.pause?.interruption;
  const hasBluetoothReturned =
    interruption?.cause === 'bluetooth' && access.getBlocker('broadcast') === null;
  const pauseReason = hasBluetoothReturned ? 'Bluetooth is on again' : interruption?.reason;
  useAnnouncement(
    playback &&
      `${playback.scenario.name} is ${playback.pause ? 'paused' : 'playing'}. ${pauseReason ?? ''}`,
  );
  if (!playback) return null;

  const { scenarioId, scenario, current } = playback;
  const { label, icon, color, title } = getPlaybackStatus(playback, broadcaster.live);
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Touchable
          accessibilityLabel={`${label} ${title}, open ${scenario.name}`}
          onPress={() => router.navigate(getScenarioHref(scenarioId))}
          feedback="fade"
          style={styles.summary}
        >
          <Icon icon={icon} size={22} color={color} />
          {isCompact ? (
            <Text variant="captionStrong" color={color}>
              {label}
            </Text>
          ) : (
            <Column gap="none" fill>
              {/* One line, so that a change of step does not move the controls above the bar. */}
              <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
                <Text variant="legend" color={color}>
                  {label}
                </Text>
                {`\u00A0 ${title}`}
              </Text>
              <Text variant="monoCaption" color={color}>
                Step {current.stepIndex + 1}/{scenario.steps.length} ·{' '}
                {formatCountdown(current.endMs - elapsedMs)}
              </Text>
            </Column>
          )}
        </Touchable>
        <PlaybackControls iconOnly />
      </Row>
      {Boolean(pauseReason) && (
        <Text role="alert" variant="caption" color="warning">
          {pauseReason}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
