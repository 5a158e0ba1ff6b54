import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { BlockedError, BLOCKER_TITLES } from '../../core/radio/blockers';
import {
  Button,
  Column,
  EmptyState,
  Panel,
  Screen,
  Section,
  Text,
  useAnnouncement,
} from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { BLOCKER_GUIDES } from './blockerGuides';

const activitySchema = z.enum(['broadcast', 'scan', 'monitor']).catch('scan');

function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.navigate('/beacons');
}

/** Explains the first thing that blocks an activity, and moves on as the user resolves each. */
export const PermissionScreen = observer(function PermissionScreen(): ReactNode {
  const activity = activitySchema.parse(useLocalSearchParams().activity);
  const { access, notices, systemSettings } = useServices();
  const runCommand = useCommand();
  const blocker = access.getBlocker(activity);
  const screenTitle = `Before you ${activity}`;
  const statusTitle = blocker ? BLOCKER_TITLES[blocker] : `Ready to ${activity}`;
  useAnnouncement(useIsFocused() ? statusTitle : null);

  async function checkAccess(): Promise<void> {
    try {
      await access.requireAccess(activity);
    } catch (error) {
      if (!(error instanceof BlockedError)) throw error;
      if (error.blocker === blocker) notices.showInfo('Nothing has changed yet');
    }
  }

  if (!blocker) {
    return (
      <Screen
        title={screenTitle}
        onBack={closeScreen}
        footer={<Button label="Done" variant="primary" onPress={closeScreen} grow />}
      >
        <EmptyState
          icon={Check}
          title={statusTitle}
          description="The app has what it needs. Go back and carry on."
        />
      </Screen>
    );
  }

  const { icon, reason, remedy } = BLOCKER_GUIDES[blocker];
  return (
    <Screen
      title={screenTitle}
      onBack={closeScreen}
      footer={
        <>
          <Button label="Check again" onPress={() => runCommand(checkAccess)} grow />
          {blocker !== 'advertising-unsupported' && (
            <Button
              label="Open settings"
              variant="primary"
              onPress={() => runCommand(() => systemSettings.openPage(blocker))}
              grow
            />
          )}
        </>
      }
    >
      <Column style={styles.content}>
        <EmptyState icon={icon} tone="warning" title={statusTitle} description={reason} />
        <Section title="What to do">
          <Panel padded>
            <Text>{access.status.detail ?? remedy}</Text>
          </Panel>
        </Section>
      </Column>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 440, margin: 'auto' },
});
