import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { observer } from 'mobx-react-lite';

import { EmptyState, Screen } from '../../ui';
import { useServices } from '../shell/useServices';
import { RegionEditor } from './RegionEditor';

export const RegionEditorScreen = observer(function RegionEditorScreen() {
  const { library } = useServices();
  const { regionId } = useLocalSearchParams<{ regionId?: string }>();
  if (regionId === undefined) return <RegionEditor />;

  const region = library.getRegion(regionId);
  if (region) return <RegionEditor key={region.id} region={region} />;
  return (
    <Screen title="Edit region" backHref="/monitoring">
      <EmptyState
        icon={MapPinOff}
        tone="neutral"
        title="This region no longer exists"
        description="It was deleted here or on another device."
      />
    </Screen>
  );
});
