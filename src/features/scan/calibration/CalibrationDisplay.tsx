import RadioTower from 'lucide-react-native/icons/radio-tower';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatDbm } from '../../../core/common/text';
import {
  CALIBRATION_DURATION_MS,
  type CalibrationResult,
  type CalibrationState,
} from '../../../core/scan/Calibration';
import { formatTenths } from '../../../core/scan/describeReading';
import { Column, Display, Icon, PALETTES, Row, SPACE, Text, useAnnouncement } from '../../../ui';

const COLORS = PALETTES.display;

function SetupDiagram(): ReactNode {
  return (
    <Row aria-hidden gap="md">
      <Icon icon={RadioTower} size={32} color="accent" />
      <View style={styles.dimensionLine} />
      <Text variant="monoStrong">1 m</Text>
      <View style={styles.dimensionLine} />
      <Icon icon={Smartphone} size={32} color="text" />
    </Row>
  );
}

interface ProgressProps {
  readonly elapsedMs: number;
  readonly sampleCount: number;
}

function SamplingProgress({ elapsedMs, sampleCount }: ProgressProps): ReactNode {
  const percent = (100 * elapsedMs) / CALIBRATION_DURATION_MS;
  const remainingSeconds = Math.ceil((CALIBRATION_DURATION_MS - elapsedMs) / 1000);
  return (
    <Column>
      <View
        accessible
        role="progressbar"
        aria-label="Sampling"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(percent)}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Row wrap justify="space-between">
        <Text variant="monoCaption">{formatCount(sampleCount, 'packet')}</Text>
        <Text variant="monoCaption">{remainingSeconds} s left</Text>
      </Row>
    </Column>
  );
}

function ResultReadout({ result }: { readonly result: CalibrationResult }): ReactNode {
  const power = formatDbm(result.measuredPower);
  const spread = `Spread ±${formatTenths(result.spreadDb)} dB over ${formatCount(result.sampleCount, 'packet')}`;
  useAnnouncement(`Measured power ${power}. ${spread}`);
  return (
    <Column role="alert" gap="xs" align="center">
      <Text variant="legend" color="textSecondary">
        Measured power
      </Text>
      <Text variant="readout" color="accent">
        {power}
      </Text>
      <Text variant="caption">{spread}</Text>
    </Column>
  );
}

export function CalibrationDisplay({ state }: { readonly state: CalibrationState }): ReactNode {
  return (
    <Display style={styles.display}>
      <SetupDiagram />
      {state.phase === 'sampling' && <SamplingProgress {...state} />}
      {state.phase === 'done' && <ResultReadout result={state.result} />}
    </Display>
  );
}

const styles = StyleSheet.create({
  display: { gap: SPACE.xl, paddingVertical: SPACE.xl },
  dimensionLine: { flex: 1, height: 1, backgroundColor: COLORS.textSecondary },
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: COLORS.hairline },
  bar: { height: '100%', backgroundColor: COLORS.accent },
});
