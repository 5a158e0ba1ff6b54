import { observer } from 'mobx-react-lite';

import { BLOCKER_TITLES, type Blocker } from '../../core/radio/blockers';
import { Banner, Button } from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { useMonitoring } from './useMonitoring';

function describeConsequence(blocker: Blocker): string {
  if (blocker === 'notifications-denied') return 'Entries and exits go to the log only.';
  if (blocker === 'always-location-denied') return 'Regions are not monitored in the background.';
  return 'Regions are not being monitored.';
}

/** Says why the regions are not fully monitored, and offers the remedy. */
export const MonitoringBanner = observer(function MonitoringBanner() {
  const { access } = useServices();
  const monitoring = useMonitoring();
  const runCommand = useCommand();
  const { blocker, registrationFailure } = monitoring;

  if (blocker) {
    // This prompts where the system still allows it, and opens the permission screen otherwise.
    const requestAccess = (): void => runCommand(() => access.requireAccess('monitor'));
    return (
      <Banner
        tone="warning"
        title={BLOCKER_TITLES[blocker]}
        detail={describeConsequence(blocker)}
        actions={
          <Button
            label="Fix"
            accessibilityLabel={`Fix: ${BLOCKER_TITLES[blocker]}`}
            onPress={requestAccess}
          />
        }
      />
    );
  }
  if (!registrationFailure) return null;
  return (
    <Banner
      tone="danger"
      title="Monitoring could not start"
      detail={registrationFailure}
      actions={
        <Button label="Try again" onPress={() => runCommand(() => monitoring.registerRegions())} />
      }
    />
  );
});
