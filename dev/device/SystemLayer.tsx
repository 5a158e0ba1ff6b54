import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { useLab } from '../client/LabProvider';
import { HomeScreen } from './HomeScreen';
import { NotificationBanner } from './Notifications';
import { PermissionPrompt } from './PermissionPrompt';
import { SystemSettingsScreen } from './SystemSettingsScreen';

/** What the operating system draws over the app. */
export const SystemLayer = observer(function SystemLayer({
  name,
}: {
  readonly name: string;
}): ReactNode {
  const lab = useLab();
  const device = lab.findDevice(name);
  if (!device) return null;

  const { screen } = device.settings;
  const openApp = (): void => void lab.server.updateSettings(name, { screen: 'app' });
  if (screen !== 'app') {
    return (
      <Modal
        aria-label={screen === 'home' ? 'Home screen' : 'System settings'}
        onRequestClose={openApp}
      >
        {screen === 'home' ? (
          <HomeScreen device={device} />
        ) : (
          <SystemSettingsScreen device={device} onBack={openApp} />
        )}
      </Modal>
    );
  }

  const [latestNotification] = device.notifications;
  return (
    <>
      {latestNotification && (
        <NotificationBanner
          key={latestNotification.id}
          name={name}
          notification={latestNotification}
        />
      )}
      {device.promptId && (
        <PermissionPrompt key={device.promptId} name={name} promptId={device.promptId} />
      )}
    </>
  );
});
