import type { ReactNode } from 'react';

import { GroupListScreen } from '../../../features/groups/GroupListScreen';
import { StackLayout } from '../../../ui';

export default function BeaconsLayout(): ReactNode {
  return <StackLayout listPane={<GroupListScreen />} />;
}
