import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '../../ui';

export function MissingItemScreen({ noun }: { readonly noun: 'group' | 'beacon' }): ReactNode {
  return (
    <Screen title="Not found" backHref="/beacons">
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={`This ${noun} no longer exists`}
        description="It was deleted, here or on another of your devices."
      >
        <Button label="Show all groups" onPress={() => router.dismissTo('/beacons')} />
      </EmptyState>
    </Screen>
  );
}
