import { router } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { getUuidPrefix } from '../../../core/beacon/identity';
import { ListRow } from '../../../ui';
import { useServices } from '../../shell/useServices';

const MAX_NAMED_TARGET_COUNT = 2;

/** Summarizes the target UUIDs, and opens the chooser. */
export const TargetsRow = observer(function TargetsRow(): ReactNode {
  const { scanner, scanTargets, library, radio } = useServices();
  const runningUuids = scanner.isScanning ? scanner.session?.targetUuids : undefined;
  const uuids = runningUuids ?? scanTargets.resolveChoice(scanner.targetUuids);

  const names = uuids.slice(0, MAX_NAMED_TARGET_COUNT).map((uuid) => {
    return (
      library.groups.find((group) => group.proximityUuid === uuid)?.name ?? getUuidPrefix(uuid)
    );
  });
  const remainder = uuids.length > names.length ? ` and ${uuids.length - names.length} more` : '';
  const emptyChoice = radio.capabilities.hasRawFrames ? 'Everything nearby' : 'No UUID chosen';
  return (
    <ListRow
      icon={ListFilter}
      title={`Scan for: ${uuids.length > 0 ? names.join(', ') + remainder : emptyChoice}`}
      onPress={() => router.navigate('/scan/targets')}
    />
  );
});
