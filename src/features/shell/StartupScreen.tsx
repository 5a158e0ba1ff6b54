import { reloadAppAsync } from 'expo';
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { StartupState } from '../../core/AppStartup';
import { Button, useColors } from '../../ui';
import { StatusPage } from './StatusPage';

export function StartupScreen({ state }: { readonly state: StartupState }): ReactNode {
  const colors = useColors();
  switch (state.phase) {
    case 'storage-locked':
      return (
        <StatusPage
          icon={AppWindow}
          tone="warning"
          title="The app is open in another tab or window"
          description="Only one can use your data at a time, so that no edit is lost. Close the other one, and this one continues by itself."
        />
      );
    case 'failed':
      return (
        <StatusPage
          icon={CircleAlert}
          tone="danger"
          title="The app could not start"
          description={state.reason}
        >
          <Button label="Try again" variant="primary" onPress={() => void reloadAppAsync()} />
        </StatusPage>
      );
    default:
      return <ActivityIndicator aria-label="Starting" color={colors.accent} style={{ flex: 1 }} />;
  }
}
