import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';

import { formatDbm } from '../../core/common/text';
import { describePosition, describeScenario, formatCountdown } from '../../core/scenario/describe';
import type { Scenario } from '../../core/scenario/model';
import type { Playback } from '../../core/scenario/Playback';
import { Timeline } from '../../core/scenario/Timeline';
import { Column, Display, Icon, Row, Text } from '../../ui';
import { useServices } from '../shell/useServices';
import { PlaybackControls } from './PlaybackControls';
import { getPlaybackStatus } from './playbackStatus';
import { TimelineChart } from './TimelineChart';
import { useElapsedMs } from './useElapsedMs';

function Preview({ scenario }: { readonly scenario: Scenario }): ReactNode {
  const timeline = useMemo(() => new Timeline(scenario), [scenario]);
  return (
    <Column>
      <Text variant="monoCaption" color="accent">
        {describeScenario(scenario)}
      </Text>
      <TimelineChart timeline={timeline} progress={null} />
      <Text variant="caption" color="textSecondary">
        A taller step appears nearer. A gap is silence.
      </Text>
    </Column>
  );
}

const Player = observer(function Player({ playback }: { readonly playback: Playback }): ReactNode {
  const { live } = useServices().broadcaster;
  const elapsedMs = useElapsedMs(playback);
  const { scenario, timeline, current } = playback;
  const { label, icon, color, title } = getPlaybackStatus(playback, live);
  return (
    <Column>
      <Row justify="space-between" wrap>
        <Row>
          <Icon icon={icon} size={16} color={color} />
          <Text variant="legend" color={color}>
            {label}
          </Text>
        </Row>
        {live && (
          <Text variant="monoCaption" color="accent">
            {formatDbm(live.beacon.measuredPower)}
          </Text>
        )}
      </Row>
      <Row justify="space-between" align="baseline" wrap>
        <Text variant="heading">{title}</Text>
        <Text variant="readout" color={live ? 'accent' : 'text'}>
          {formatCountdown(current.endMs - elapsedMs)}
          <Text variant="caption" color="textSecondary">
            {' '}
            left
          </Text>
        </Text>
      </Row>
      <TimelineChart
        timeline={timeline}
        progress={elapsedMs / timeline.roundDurationMs - current.roundIndex}
      />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {describePosition(scenario, current)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {scenario.repeat === 'forever'
            ? 'Repeats until stopped'
            : `Ends in ${formatCountdown(timeline.durationMs - elapsedMs)}`}
        </Text>
      </Row>
      <PlaybackControls />
    </Column>
  );
});

interface Props {
  readonly scenario: Scenario;
  /** Null unless this scenario is playing or paused. */
  readonly playback: Playback | null;
}

export function PlayerDisplay({ scenario, playback }: Props): ReactNode {
  return (
    <Display role="region" aria-label="Player">
      {playback ? <Player playback={playback} /> : <Preview scenario={scenario} />}
    </Display>
  );
}
