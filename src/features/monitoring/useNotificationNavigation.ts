import { router } from 'expo-router';
import { reaction } from 'mobx';
import { useEffect } from 'react';

import { useServices } from '../shell/useServices';

/** Opens the log at the event of a tapped notification, including a tap that launched the app. */
export function useNotificationNavigation(): void {
  const { monitoring } = useServices();
  useEffect(() => {
    if (!monitoring) return;
    return reaction(
      () => monitoring.tappedEventId,
      (eventId) => {
        if (!eventId) return;
        router.navigate({ pathname: '/log', params: { eventId } });
        monitoring.clearTappedEvent();
      },
      { fireImmediately: true },
    );
  }, [monitoring]);
}
