import Activity from 'lucide-react-native/icons/activity';
import { useEffect, type ReactNode } from 'react';

import { DetailPlaceholder, EmptyState, StackLayout, useIsWide } from '../../ui';
import { useServices } from '../shell/useServices';
import { DashboardScreen } from './dashboard/DashboardScreen';

const DASHBOARD_PANE_WIDTH = 420;

export function ScanLayout(): ReactNode {
  const { scanRecorder } = useServices();
  useEffect(() => void scanRecorder.loadRecording(), [scanRecorder]);
  return <StackLayout listPane={<DashboardScreen />} listPaneWidth={DASHBOARD_PANE_WIDTH} />;
}

export function ScanIndexScreen(): ReactNode {
  if (!useIsWide()) return <DashboardScreen />;
  return (
    <DetailPlaceholder title="Scan">
      <EmptyState
        icon={Activity}
        tone="neutral"
        title="No beacon selected"
        description="Select a beacon that the scan has heard to see its last 60 seconds and its frame."
      />
    </DetailPlaceholder>
  );
}
