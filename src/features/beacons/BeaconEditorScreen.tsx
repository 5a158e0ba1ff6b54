import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { MissingItemScreen } from '../shell/MissingItemScreen';
import { useServices } from '../shell/useServices';
import { BeaconEditor } from './BeaconEditor';

export const BeaconEditorScreen = observer(function BeaconEditorScreen(): ReactNode {
  const { groupId, beaconId } = useLocalSearchParams<{ groupId: string; beaconId?: string }>();
  const { library } = useServices();
  const group = library.getGroup(groupId);
  const beacon = beaconId === undefined ? undefined : library.getBeacon(beaconId);
  if (!group) return <MissingItemScreen noun="group" listHref="/beacons" />;
  if (beaconId !== undefined && !beacon)
    return <MissingItemScreen noun="beacon" listHref="/beacons" />;
  return <BeaconEditor key={beaconId ?? groupId} group={group} beacon={beacon} />;
});
