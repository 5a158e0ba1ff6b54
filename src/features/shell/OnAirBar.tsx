import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatPair } from '../../core/beacon/identity';
import { describeBroadcast, type Broadcast } from '../../core/broadcast/Broadcaster';
import { formatDbm } from '../../core/common/text';
import {
  Button,
  Column,
  Display,
  IconButton,
  LiveIndicator,
  Row,
  SPACE,
  StopIcon,
  Text,
  useAnnouncement,
  useIsCompact,
  useIsWide,
} from '../../ui';
import { ScenarioBar } from '../scenarios/ScenarioBar';
import { useCommand } from './useCommand';
import { useServices } from './useServices';

function BroadcastSummary({ broadcast }: { readonly broadcast: Broadcast }): ReactNode {
  const { broadcaster } = useServices();
  const runCommand = useCommand();
  const isCompact = useIsCompact();
  const isWide = useIsWide();
  const { label, beacon } = broadcast;
  const stopBroadcast = (): void => runCommand(() => broadcaster.stop());
  useAnnouncement(`On air: ${describeBroadcast(broadcast)}`);

  if (isCompact) {
    return (
      <Row>
        <LiveIndicator />
        <Text role="status" variant="captionStrong" color="accent" style={styles.fill}>
          On air {formatPair(beacon)}
        </Text>
        <IconButton label="Stop broadcast" icon={StopIcon} onPress={stopBroadcast} />
      </Row>
    );
  }
  return (
    <Row gap="md">
      <LiveIndicator />
      <Column gap="none" fill>
        <Text role="status" variant="bodyStrong" numberOfLines={1}>
          <Text variant="legend" color="accent">
            On air
          </Text>
          {`\u00A0 ${label}`}
        </Text>
        <Text variant="monoCaption" color="accent">
          {formatPair(beacon)} · {formatDbm(beacon.measuredPower)}
          {isWide && ` · ${beacon.uuid}`}
        </Text>
      </Column>
      <Button
        label="Stop"
        accessibilityLabel="Stop broadcast"
        icon={StopIcon}
        onPress={stopBroadcast}
      />
    </Row>
  );
}

/** What this device is broadcasting, in view on every screen. */
export const OnAirBar = observer(function OnAirBar(): ReactNode {
  const { broadcaster, scenarioPlayer } = useServices();
  const { live } = broadcaster;
  const hasScenario = scenarioPlayer.playback !== null;
  if (!live && !hasScenario) return null;
  const isScenarioOnAir = hasScenario && live?.source.kind === 'scenario';
  return (
    <Display role="region" aria-label="On air" style={styles.bar}>
      {hasScenario && <ScenarioBar />}
      {live && !isScenarioOnAir && <BroadcastSummary broadcast={live} />}
    </Display>
  );
});

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACE.sm, borderRadius: 0, borderWidth: 0, borderTopWidth: 1 },
  fill: { flex: 1 },
});
