import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { BLOCKER_TITLES } from '../../core/radio/blockers';
import { Banner } from '../../ui';
import { useServices } from './useServices';

function DismissibleBanner({ detail }: { readonly detail: string }): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <Banner
      tone="warning"
      icon={BluetoothOff}
      title={BLOCKER_TITLES['bluetooth-unavailable']}
      detail={detail}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

/** Reports a missing adapter or a lost desktop host without waiting for the user to need the radio. */
export const RadioUnavailableBanner = observer(function RadioUnavailableBanner(): ReactNode {
  const { bluetooth, detail } = useServices().access.status;
  if (bluetooth !== 'unavailable' || detail === null) return null;
  return <DismissibleBanner key={detail} detail={detail} />;
});
