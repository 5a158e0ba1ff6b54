import { router, type Href } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '../../ui';

interface Props {
  readonly noun: 'group' | 'beacon' | 'region' | 'scenario' | 'step';
  readonly listHref: Href;
}

export function MissingItemScreen({ noun, listHref }: Props): ReactNode {
  return (
    <Screen title="Not found" backHref={listHref}>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={`This ${noun} no longer exists`}
        description="It has been deleted, or was never on this device."
      >
        <Button label="Show the list" onPress={() => router.dismissTo(listHref)} />
      </EmptyState>
    </Screen>
  );
}
