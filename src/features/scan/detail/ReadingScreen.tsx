import { Redirect, router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Radar from 'lucide-react-native/icons/radar';
import Ruler from 'lucide-react-native/icons/ruler';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLabeledPair } from '../../../core/beacon/identity';
import { formatDbm } from '../../../core/common/text';
import type { ReadingDetail } from '../../../core/scan/BeaconReading';
import { formatTenths } from '../../../core/scan/describeReading';
import { Button, EmptyState, Panel, Row, Screen, Section, SPACE, UuidText } from '../../../ui';
import { useServices } from '../../shell/useServices';
import { getBeaconHref, useRouteBeacon } from '../beaconRoute';
import { formatSeenTime, NO_VALUE } from '../readingText';
import { useSaveBeacon } from '../useSaveBeacon';
import { useStartScan } from '../useStartScan';
import { DistanceFormula } from './DistanceFormula';
import { FactRow } from './FactRow';
import { FrameFields } from './FrameFields';
import { SignalDisplay } from './SignalDisplay';

function BeaconFacts({ detail }: { readonly detail: ReadingDetail }): ReactNode {
  const { txPower, packetsPerSecond, address } = detail;
  return (
    <Section title="Beacon">
      <Panel>
        <View style={styles.uuid}>
          <UuidText uuid={detail.uuid} />
        </View>
        <FactRow
          name="Measured power"
          value={txPower === null ? 'Not available' : formatDbm(txPower)}
        />
        <FactRow
          name={detail.data ? 'Packet rate' : 'System report rate'}
          value={packetsPerSecond === null ? NO_VALUE : `${formatTenths(packetsPerSecond)} per s`}
        />
        <FactRow name="First seen" value={formatSeenTime(detail.firstSeenAt)} />
        <FactRow name="Last seen" value={formatSeenTime(detail.lastSeenAt)} />
        {address !== null && <FactRow name="Address" value={address} />}
      </Panel>
    </Section>
  );
}

export const ReadingScreen = observer(function ReadingScreen(): ReactNode {
  const { scanner, savedBeacons } = useServices();
  const beacon = useRouteBeacon();
  const saveBeacon = useSaveBeacon();
  const startScan = useStartScan();
  if (!beacon) return <Redirect href="/scan" />;

  const label = savedBeacons.findLabel(beacon);
  const title = formatLabeledPair(label ?? 'Beacon', beacon);
  const detail = scanner.session?.getDetail(beacon);
  if (!detail) {
    return (
      <Screen title={title} shortTitle="Beacon" backHref="/scan">
        <EmptyState
          icon={Radar}
          tone="neutral"
          title="No reading"
          description="Its signal appears here as soon as a scan hears it."
        >
          {!scanner.isRequested && <Button label="Scan now" onPress={startScan} />}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title={title} shortTitle="Beacon" backHref="/scan">
      <View style={styles.overview}>
        <SignalDisplay detail={detail} isLive={scanner.isScanning} />
        <Row wrap>
          <Button
            label="Calibrate"
            icon={Ruler}
            grow
            onPress={() => router.navigate(getBeaconHref('/scan/calibrate', beacon))}
          />
          {label === undefined && (
            <Button
              label="Save beacon"
              icon={BookmarkPlus}
              grow
              onPress={() => saveBeacon(beacon)}
            />
          )}
        </Row>
      </View>
      <DistanceFormula detail={detail} />
      <BeaconFacts detail={detail} />
      <FrameFields data={detail.data} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  overview: { gap: SPACE.md },
  uuid: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
