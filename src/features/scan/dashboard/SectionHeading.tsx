import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FAR_THRESHOLD_M, NEAR_THRESHOLD_M } from '../../../core/beacon/distance';
import { formatInteger } from '../../../core/common/text';
import { PROXIMITY_LABELS } from '../../../core/scan/describeReading';
import type { SectionName } from '../../../core/scan/listDashboardItems';
import { Row, SectionLabel, SPACE, Text } from '../../../ui';

const TITLES = { ...PROXIMITY_LABELS, other: 'Other formats heard' };

const DESCRIPTIONS: Readonly<Record<SectionName, string>> = {
  immediate: `under ${NEAR_THRESHOLD_M} m`,
  near: `${NEAR_THRESHOLD_M} to ${FAR_THRESHOLD_M} m`,
  far: `${FAR_THRESHOLD_M} m or more`,
  unknown: 'no distance',
  other: 'not iBeacon',
};

interface Props {
  readonly name: SectionName;
  readonly rowCount: number;
}

export const SectionHeading = memo(function SectionHeading({ name, rowCount }: Props): ReactNode {
  return (
    <Row wrap justify="space-between" style={styles.heading}>
      <SectionLabel>{`${TITLES[name]} · ${formatInteger(rowCount)}`}</SectionLabel>
      <Text variant="caption" color="textSecondary">
        {DESCRIPTIONS[name]}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.xs + 2, rowGap: 0 },
});
