import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { PATH_LOSS_RANGE, STALE_SECONDS_RANGE, type Settings } from '../../core/settings/settings';
import { Panel, Screen, Section, SegmentedControl, SwitchRow } from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { SyncSettingsSection } from '../sync/SyncSettingsSection';
import { AboutSection } from './AboutSection';
import { SettingSlider } from './SettingSlider';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export const SettingsScreen = observer(function SettingsScreen(): ReactNode {
  const { linkSource, radio, settings, watchRemote } = useServices();
  const runCommand = useCommand();
  const { value: values } = settings;

  function updateSettings(change: Partial<Settings>): void {
    runCommand(() => settings.update((current) => ({ ...current, ...change })));
  }

  return (
    <Screen title="Settings">
      <SyncSettingsSection />
      <Section title="Scanning">
        <Panel>
          <SettingSlider
            name="staleSeconds"
            label="Stale timeout"
            hint="A beacon that is not heard for this long is marked stale."
            {...STALE_SECONDS_RANGE}
            step={1}
            formatValue={(seconds) => `${seconds} s`}
          />
          <SettingSlider
            name="pathLossN"
            label="Path-loss exponent"
            hint={
              radio.capabilities.hasRawFrames
                ? 'Used for every distance that this device estimates. 2.0 suits open space, and higher values suit rooms with obstacles.'
                : 'Scans on this device show the system’s own distance, so here the exponent only converts a chosen distance to a measured power. Android and desktop scans use it for every distance.'
            }
            {...PATH_LOSS_RANGE}
            step={0.1}
            formatValue={(exponent) => exponent.toFixed(1)}
          />
          <SwitchRow
            label="Smooth the signal"
            description="Steadies distances and proximity classes. The raw RSSI is always shown."
            value={values.smoothRssi}
            onValueChange={(smoothRssi) => updateSettings({ smoothRssi })}
          />
        </Panel>
      </Section>
      <Section
        title="Screen"
        note="A live beacon or a playing scenario always keeps the screen awake."
      >
        <Panel>
          <SwitchRow
            label="Keep screen awake while scanning"
            value={values.keepAwake}
            onValueChange={(keepAwake) => updateSettings({ keepAwake })}
          />
          {watchRemote?.isAppInstalled && (
            <SwitchRow
              label="Keep awake for the watch"
              description="The watch can start a broadcast only while this app is open."
              value={values.keepAwakeForWatch}
              onValueChange={(keepAwakeForWatch) => updateSettings({ keepAwakeForWatch })}
            />
          )}
        </Panel>
      </Section>
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={values.theme}
          onValueChange={(theme) => updateSettings({ theme })}
        />
      </Section>
      {linkSource && (
        <Section title="Automation">
          <Panel>
            <SwitchRow
              label="Allow automation links"
              description="Lets blebeacon:// links from any app or script start and stop broadcasts, scans and scenarios without asking."
              value={values.allowAutomationLinks}
              onValueChange={(allowAutomationLinks) => updateSettings({ allowAutomationLinks })}
            />
          </Panel>
        </Section>
      )}
      <AboutSection />
    </Screen>
  );
});
