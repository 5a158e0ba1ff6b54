import { formatPair } from '../../src/core/beacon/identity';
import { truncateText } from '../../src/core/common/text';
import type { Position } from '../air/floor';
import type { DeviceState, LabState } from '../protocol';

/** A device or a fixed beacon, as the floor plan draws it. */
export interface FloorStation {
  readonly name: string;
  readonly position: Position;
  /** The text inside a device's marker. Null for a fixed beacon. */
  readonly initial: string | null;
  /** What the station transmits. Null while it is silent. */
  readonly signalLabel: string | null;
  readonly isScanning: boolean;
}

/** Returns "B" for "Android B", and "a" for "alice". */
function getInitial(name: string): string {
  return truncateText(name.slice(name.lastIndexOf(' ') + 1), 1);
}

function toFloorStation({
  name,
  position,
  advertisedBeacon,
  isScanning,
}: DeviceState): FloorStation {
  const signalLabel = advertisedBeacon && formatPair(advertisedBeacon);
  return { name, position, isScanning, signalLabel, initial: getInitial(name) };
}

export function listFloorStations({ devices, fixedBeacons }: LabState): FloorStation[] {
  return [
    ...devices.map(toFloorStation),
    ...fixedBeacons.map(({ name, position }) => {
      return { name, position, initial: null, signalLabel: name, isScanning: false };
    }),
  ];
}
