import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { describeError } from '../../core/common/errors';
import { Button } from '../../ui';
import { OnAirBar } from './OnAirBar';
import { StatusPage } from './StatusPage';

/** Replaces the app after a render error. A broadcast continues, so its Stop button stays. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <StatusPage
        icon={CircleAlert}
        tone="danger"
        title="This screen could not be shown"
        description={`Everything that you saved is safe. (${describeError(error)})`}
      >
        <Button label="Try again" variant="primary" onPress={() => void retry()} />
      </StatusPage>
      <OnAirBar />
    </SafeAreaView>
  );
}
