import Radio from 'lucide-react-native/icons/radio';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailPlaceholder, EmptyState, ListRow, Panel, Section, useIsWide } from '../../ui';
import { useServices } from '../shell/useServices';
import { GroupListScreen } from './GroupListScreen';

/** The first screen of the tab's stack. In the wide layout the list stands beside the stack. */
export const BeaconsHomeScreen = observer(function BeaconsHomeScreen(): ReactNode {
  const hasGroups = useServices().library.groups.length > 0;
  if (!useIsWide()) return <GroupListScreen />;
  return (
    <DetailPlaceholder title="Beacons">
      {hasGroups ? (
        <EmptyState
          icon={Radio}
          tone="neutral"
          title="Choose a group"
          description="Its beacons appear here, each with a Broadcast switch."
        />
      ) : (
        <View style={styles.steps}>
          <Section title="Turn this device into a beacon">
            <Panel>
              <ListRow
                title="1. Create a group"
                subtitle="Paste the UUID that your app listens for, or generate one."
              />
              <ListRow
                title="2. Add a beacon"
                subtitle="Give it the major and minor that your app expects."
              />
              <ListRow
                title="3. Turn on Broadcast"
                subtitle="Devices nearby hear it as an iBeacon."
              />
            </Panel>
          </Section>
        </View>
      )}
    </DetailPlaceholder>
  );
});

const styles = StyleSheet.create({
  steps: { width: '100%', maxWidth: 440, margin: 'auto' },
});
