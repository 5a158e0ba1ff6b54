import Radar from 'lucide-react-native/icons/radar';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { diagnoseScan } from '../../../core/scan/diagnoseScan';
import { Column, EmptyState, Text } from '../../../ui';
import { useServices } from '../../shell/useServices';
import { FindingList } from '../help/FindingList';

const TITLE = 'No beacons heard yet';
/** A beacon in range is listed within this time. */
const DIAGNOSIS_DELAY_SECONDS = 5;

export const EmptyDashboard = observer(function EmptyDashboard(): ReactNode {
  const services = useServices();
  const { isScanning, session } = services.scanner;
  const isOverdue = isScanning && (session?.elapsedSeconds ?? 0) >= DIAGNOSIS_DELAY_SECONDS;
  const findings = diagnoseScan(services).filter(({ kind }) => isOverdue || kind === 'blocked');

  if (findings.length > 0) {
    return (
      <Column gap="md">
        <Text variant="heading" headingLevel={2}>
          {TITLE}
        </Text>
        <FindingList findings={findings} />
      </Column>
    );
  }
  return (
    <EmptyState
      icon={Radar}
      tone={isScanning ? 'accent' : 'neutral'}
      title={TITLE}
      description={
        isScanning
          ? 'Listening. Broadcast from another device, or bring a beacon close.'
          : 'Start a scan to see the beacons around this device and how far away they are.'
      }
    />
  );
});
