import type { BeaconBroadcastState } from '../../core/broadcast/BroadcastCommands';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';

interface BroadcastSwitch {
  readonly state: BeaconBroadcastState;
  /** The switch shows the request at once. "Live" waits for the radio's confirmation. */
  readonly isOn: boolean;
  readonly setIsOn: (isOn: boolean) => void;
}

/** Reads observable state, so the calling component must be an `observer`. */
export function useBroadcastSwitch(beaconId: string): BroadcastSwitch {
  const { broadcastCommands } = useServices();
  const runCommand = useCommand();
  const state = broadcastCommands.getBeaconState(beaconId);
  return {
    state,
    isOn: state === 'starting' || state === 'live',
    setIsOn: (isOn) =>
      runCommand(() =>
        isOn ? broadcastCommands.startBeacon(beaconId) : broadcastCommands.stopBeacon(beaconId),
      ),
  };
}
