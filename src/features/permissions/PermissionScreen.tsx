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

  const guide = blocker && BLOCKER_GUIDES[blocker];
  const footer = blocker ? (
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
  ) : (
    <Button label="Done" variant="primary" onPress={closeScreen} grow />
  );

  return (
    <Screen title={`Before you ${activity}`} onBack={closeScreen} footer={footer}>
      <Column role="status" style={styles.content}>
        {guide ? (
          <>
            <EmptyState
              icon={guide.icon}
              tone="warning"
              title={statusTitle}
              description={guide.reason}
            />
            <Section title="What to do">
              <Panel padded>
                <Text>{access.status.detail ?? guide.remedy}</Text>
              </Panel>
            </Section>
          </>
        ) : (
          <EmptyState
            icon={Check}
            title={statusTitle}
            description="The app has what it needs. Go back and carry on."
          />
        )}
      </Column>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 440, margin: 'auto' },
});
