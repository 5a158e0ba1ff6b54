import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { describeError } from '../../core/common/errors';
import { Button, EmptyState, Screen } from '../../ui';
import { OnAirBar } from './OnAirBar';
import { StatusPage } from './StatusPage';

function createMessageProps({
  error,
  retry,
}: ErrorBoundaryProps): ComponentProps<typeof EmptyState> {
  return {
    icon: CircleAlert,
    tone: 'danger',
    title: 'This screen could not be shown',
    description: `Everything that you saved is safe. (${describeError(error)})`,
    children: <Button label="Try again" variant="primary" onPress={() => void retry()} />,
  };
}

/** Replaces a screen that failed to render. */
export function ErrorScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <Screen title="Error">
      <EmptyState {...createMessageProps(props)} />
    </Screen>
  );
}

/** Replaces the app when its frame failed to render. A broadcast continues, so Stop stays in view. */
export function AppErrorPage(props: ErrorBoundaryProps): ReactNode {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <StatusPage {...createMessageProps(props)} />
      <OnAirBar />
    </SafeAreaView>
  );
}
