import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '../../ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={Compass}
        title="There is no screen at this address"
        description="The link may be mistyped, or made for another version of the app."
      >
        <Button
          label="Go to Beacons"
          variant="primary"
          onPress={() => router.navigate('/beacons')}
        />
      </EmptyState>
    </Screen>
  );
}
