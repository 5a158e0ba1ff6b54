import Radio from 'lucide-react-native/icons/radio';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { DetailPlaceholder, EmptyState, useIsWide } from '../../ui';
import { useServices } from '../shell/useServices';
import { GroupListScreen } from './GroupListScreen';

/** The first screen of the tab's stack. In the wide layout the list stands beside the stack. */
export const BeaconsHomeScreen = observer(function BeaconsHomeScreen(): ReactNode {
  const hasGroups = useServices().library.groups.length > 0;
  if (!useIsWide()) return <GroupListScreen />;
  return (
    <DetailPlaceholder title="Beacons">
      <EmptyState
        icon={Radio}
        tone="neutral"
        title={hasGroups ? 'Choose a group' : 'Turn this device into a beacon'}
        description={
          hasGroups
            ? 'Its beacons appear here, each with a Broadcast switch.'
            : 'Start with a group, add a beacon to it, and turn on its Broadcast switch.'
        }
      />
    </DetailPlaceholder>
  );
});
