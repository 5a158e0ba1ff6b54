import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { DetailPlaceholder, EmptyState, useIsWide } from '../../ui';
import { RegionList } from './RegionList';

export function MonitoringScreen(): ReactNode {
  const isWide = useIsWide();
  if (!isWide) return <RegionList />;
  return (
    <DetailPlaceholder title="Monitoring">
      <EmptyState
        icon={MapPin}
        tone="neutral"
        title="No region selected"
        description="A region is a UUID with an optional major and minor. This device is inside it while it hears a matching beacon."
      />
    </DetailPlaceholder>
  );
}
