import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';

import { MissingItemScreen } from '../shell/MissingItemScreen';
import { useServices } from '../shell/useServices';
import { RegionEditor } from './RegionEditor';

export const RegionEditorScreen = observer(function RegionEditorScreen() {
  const { library } = useServices();
  const { regionId } = useLocalSearchParams<{ regionId?: string }>();
  if (regionId === undefined) return <RegionEditor />;

  const region = library.getRegion(regionId);
  if (region) return <RegionEditor key={region.id} region={region} />;
  return <MissingItemScreen noun="region" listHref="/monitoring" />;
});
