import { router, usePathname } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';

import { formatInteger } from '../../core/common/text';
import { MAX_REGION_COUNT } from '../../core/library/model';
import { compareFilters } from '../../core/monitoring/regionFilter';
import { Button, Column, EmptyState, Screen, SectionLabel, Text, VirtualList } from '../../ui';
import { useServices } from '../shell/useServices';
import { MonitoringBanner } from './MonitoringBanner';
import { RegionRow } from './RegionRow';

function describeLimit(regionCount: number): string {
  const excessCount = regionCount - MAX_REGION_COUNT;
  const advice =
    excessCount > 0
      ? `Sync brought ${formatInteger(excessCount)} more. Deleting a monitored region makes room for the next.`
      : 'Delete one to add another.';
  return `A device monitors at most ${MAX_REGION_COUNT} regions. ${advice}`;
}

export const RegionList = observer(function RegionList() {
  const { library } = useServices();
  const pathname = usePathname();
  // In the wide layout an editor can be open beside the list.
  const isEditorOpen = pathname.startsWith('/monitoring/');
  const regions = [...library.regions].sort(compareFilters);
  const isFull = regions.length >= MAX_REGION_COUNT;

  function openEditor(path: `/monitoring/${string}`): void {
    if (!isEditorOpen) router.navigate(path);
    else if (pathname !== path) router.replace(path);
  }

  const addButton = (
    <Button
      label="Add region"
      icon={Plus}
      variant={isEditorOpen ? 'secondary' : 'primary'}
      disabled={isFull}
      onPress={() => openEditor('/monitoring/new')}
    />
  );

  if (regions.length === 0) {
    return (
      <Screen title="Monitoring">
        <MonitoringBanner />
        <EmptyState
          icon={MapPin}
          title="No regions yet"
          description="Get a notification when this device enters or leaves the range of a beacon, even from your pocket."
        >
          {addButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Monitoring" scroll={false}>
      <VirtualList
        items={regions}
        getKey={({ id }) => id}
        header={
          <>
            {addButton}
            <MonitoringBanner />
            <Column gap="xs">
              <SectionLabel>
                {Math.min(regions.length, MAX_REGION_COUNT)} of {MAX_REGION_COUNT} regions
              </SectionLabel>
              {isFull && (
                <Text variant="caption" color="textSecondary">
                  {describeLimit(regions.length)}
                </Text>
              )}
            </Column>
          </>
        }
        renderItem={(region) => (
          <RegionRow
            region={region}
            selected={pathname === `/monitoring/${region.id}`}
            onPress={() => openEditor(`/monitoring/${region.id}`)}
          />
        )}
      />
    </Screen>
  );
});
