import { Redirect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';

import { formatPair, getBeaconKey, type BeaconIdentity } from '../../../core/beacon/identity';
import { formatCount } from '../../../core/common/text';
import {
  Calibration,
  CALIBRATION_DURATION_MS,
  MIN_SAMPLE_COUNT,
} from '../../../core/scan/Calibration';
import { Banner, Button, ListRow, Panel, Screen } from '../../../ui';
import { useCommand } from '../../shell/useCommand';
import { useServices } from '../../shell/useServices';
import { getBeaconHref, useRouteBeacon } from '../beaconRoute';
import { CalibrationDisplay } from './CalibrationDisplay';
import { ResultActions } from './ResultActions';

function Instructions(): ReactNode {
  return (
    <Panel>
      <ListRow
        title="1. Put the beacon where it will be used"
        subtitle="The room and the mounting change the signal."
      />
      <ListRow
        title="2. Stand 1 m away"
        subtitle="Hold this device upright, with its top half uncovered and nothing in between."
      />
      <ListRow
        title={`3. Sample for ${CALIBRATION_DURATION_MS / 1000} seconds`}
        subtitle="Move it slowly from side to side by about 30 cm, and keep the distance."
      />
    </Panel>
  );
}

interface Props {
  readonly beacon: BeaconIdentity;
}

const BeaconCalibration = observer(function BeaconCalibration({ beacon }: Props): ReactNode {
  const services = useServices();
  const runCommand = useCommand();
  const [calibration] = useState(() => new Calibration(beacon, services));
  useEffect(() => () => calibration.cancelSampling(), [calibration]);
  const { state } = calibration;

  return (
    <Screen
      title={`Calibrate ${formatPair(beacon)}`}
      backHref={getBeaconHref('/scan/reading', beacon)}
      footer={
        state.phase === 'sampling' ? (
          <Button label="Cancel" grow onPress={() => calibration.cancelSampling()} />
        ) : (
          <Button
            label={state.phase === 'ready' ? 'Start sampling' : 'Sample again'}
            variant={state.phase === 'done' ? 'secondary' : 'primary'}
            grow
            onPress={() => runCommand(() => calibration.startSampling())}
          />
        )
      }
    >
      <CalibrationDisplay state={state} />
      {state.phase === 'too-few-packets' && (
        <Banner
          tone="warning"
          title="Too few packets"
          detail={`${formatCount(state.sampleCount, 'packet')} arrived, and a value needs ${MIN_SAMPLE_COUNT}. Check that the beacon is on and sends at least once a second.`}
        />
      )}
      {state.phase === 'interrupted' && (
        <Banner
          tone="warning"
          title="Sampling was interrupted"
          detail="Keep the app open and the scan running until it ends."
        />
      )}
      {state.phase === 'done' ? (
        <ResultActions beacon={beacon} result={state.result} />
      ) : (
        <Instructions />
      )}
    </Screen>
  );
});

export function CalibrationScreen(): ReactNode {
  const beacon = useRouteBeacon();
  if (!beacon) return <Redirect href="/scan" />;
  return <BeaconCalibration key={getBeaconKey(beacon)} beacon={beacon} />;
}
