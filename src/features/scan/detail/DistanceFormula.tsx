import type { ReactNode } from 'react';

import { MAX_MEASURED_POWER, MIN_MEASURED_POWER } from '../../../core/beacon/fields';
import { formatDbm, formatSigned } from '../../../core/common/text';
import type { ReadingDetail } from '../../../core/scan/BeaconReading';
import { formatDistance, formatTenths } from '../../../core/scan/describeReading';
import { Column, Panel, Section, Text } from '../../../ui';

const POWER_RANGE = `${formatSigned(MIN_MEASURED_POWER)} to ${formatDbm(MAX_MEASURED_POWER)}`;

const EXPLANATIONS = {
  system:
    'This is the system’s own estimate. The system does not reveal a beacon’s measured power, and it follows a change slowly.',
  uncalibrated: `The beacon’s measured power is outside ${POWER_RANGE}, so a distance would be meaningless. Calibrate it to find the right value.`,
  'no-signal': 'The latest report had no signal strength, so there is no distance.',
  stale: 'Nothing has been heard within the stale timeout, so there is no distance.',
};

function Calculation({ detail }: { readonly detail: ReadingDetail }): ReactNode {
  const { txPower, smoothedRssi, distanceM, pathLossN } = detail;
  if (txPower === null || distanceM === null) return null;
  const rssi = smoothedRssi === null ? formatSigned(detail.rssi) : formatTenths(smoothedRssi);
  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary">
        10^((measured power − {smoothedRssi === null ? 'raw' : 'smoothed'} RSSI) / (10 × n))
      </Text>
      <Text variant="monoCaption">
        {`10^((${formatSigned(txPower)} − (${rssi})) / (10 × ${pathLossN}))`}
      </Text>
      <Text variant="monoStrong">{`= ${formatDistance(distanceM)}`}</Text>
    </Column>
  );
}

/** Shows how the distance was obtained, or why there is none. */
export function DistanceFormula({ detail }: { readonly detail: ReadingDetail }): ReactNode {
  return (
    <Section title="Distance">
      <Panel padded>
        {detail.basis === 'formula' ? (
          <Calculation detail={detail} />
        ) : (
          <Text color="textSecondary">{EXPLANATIONS[detail.basis]}</Text>
        )}
      </Panel>
    </Section>
  );
}
