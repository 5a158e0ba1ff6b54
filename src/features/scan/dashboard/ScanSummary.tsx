import CirclePause from 'lucide-react-native/icons/circle-pause';
import Radar from 'lucide-react-native/icons/radar';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROXIMITIES, type Proximity } from '../../../core/beacon/distance';
import { formatInteger } from '../../../core/common/text';
import { MAX_BEACON_COUNT } from '../../../core/scan/BeaconTracker';
import { PROXIMITY_LABELS } from '../../../core/scan/describeReading';
import { MAX_OTHER_FRAME_COUNT } from '../../../core/scan/OtherTraffic';
import type { Scanner } from '../../../core/scan/Scanner';
import { Banner, Display, Icon, Row, SPACE, Text, Touchable, useAnnouncement } from '../../../ui';
import { useServices } from '../../shell/useServices';
import { formatSeenTime } from '../readingText';

const LIMIT_DETAIL =
  `A scan lists up to ${formatInteger(MAX_BEACON_COUNT)} iBeacons and ` +
  `${formatInteger(MAX_OTHER_FRAME_COUNT)} of other formats, so new ones are left out. ` +
  'Choose UUIDs to narrow it.';

function describePhase({ phase, isRequested, session }: Scanner): string {
  if (phase === 'scanning') return isRequested ? 'Scanning' : 'Stopping…';
  if (phase === 'paused') return 'Paused in the background';
  if (isRequested) return 'Starting…';
  if (!session) return 'Not scanning';
  return `Stopped at ${formatSeenTime(session.stoppedAt)} · not live`;
}

interface CountProps {
  readonly label: string;
  readonly count: number;
  readonly isLive: boolean;
  readonly onPress: (() => void) | undefined;
}

function SectionCount({ label, count, isLive, onPress }: CountProps): ReactNode {
  const content = (
    <>
      <Text variant="monoStrong" color={isLive && count > 0 ? 'accent' : 'textSecondary'}>
        {formatInteger(count)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityLabel={`${formatInteger(count)} ${label}, go to section`}
      feedback="fade"
      onPress={onPress}
      style={styles.count}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.count}>
      {content}
    </View>
  );
}

interface Props {
  /** Makes the counts buttons. */
  readonly onSelectSection: ((proximity: Proximity) => void) | undefined;
}

/** The state of the scan and the size of each section. */
export const ScanSummary = observer(function ScanSummary({ onSelectSection }: Props): ReactNode {
  const { scanner } = useServices();
  const { session } = scanner;
  const isLive = scanner.phase === 'scanning';
  const color = isLive ? 'accent' : 'textSecondary';
  const phaseText = describePhase(scanner);
  useAnnouncement(session && phaseText);
  return (
    <>
      <Display style={styles.display}>
        <Row role="status">
          <Icon icon={isLive ? Radar : CirclePause} size={16} color={color} />
          <Text variant="captionStrong" color={color}>
            {phaseText}
          </Text>
        </Row>
        <Row wrap>
          {PROXIMITIES.map((proximity) => (
            <SectionCount
              key={proximity}
              label={PROXIMITY_LABELS[proximity]}
              count={session?.sections[proximity].length ?? 0}
              isLive={isLive}
              onPress={onSelectSection && (() => onSelectSection(proximity))}
            />
          ))}
        </Row>
      </Display>
      {session?.isOverLimit && (
        <Banner tone="warning" title="Too many beacons to list" detail={LIMIT_DETAIL} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  display: { gap: SPACE.sm, paddingVertical: SPACE.md },
  count: { flexGrow: 1, justifyContent: 'center' },
});
