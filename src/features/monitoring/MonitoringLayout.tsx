import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';

import { EmptyState, Screen, StackLayout } from '../../ui';
import { useServices } from '../shell/useServices';
import { RegionList } from './RegionList';

export function MonitoringLayout(): ReactNode {
  const { monitoring } = useServices();
  if (monitoring) return <StackLayout listPane={<RegionList />} listPaneWidth={420} />;
  return (
    <Screen title="Monitoring">
      <EmptyState
        icon={TabletSmartphone}
        tone="neutral"
        title="Background monitoring needs a phone or tablet"
        description="On this computer, a scan keeps running behind other windows and logs each beacon that appears or goes stale."
      />
    </Screen>
  );
}
