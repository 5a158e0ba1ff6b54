import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '../../ui';
import { SCENARIOS_HREF } from './routes';

export function ScenarioNotFound({
  subject = 'scenario',
}: {
  readonly subject?: 'scenario' | 'step';
}): ReactNode {
  return (
    <Screen title="Not found" backHref={SCENARIOS_HREF}>
      <EmptyState
        icon={SearchX}
        title={`This ${subject} is not on this device`}
        description="It may have been deleted. Go back to choose another."
      />
    </Screen>
  );
}
