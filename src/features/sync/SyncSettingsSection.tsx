import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { Account } from '../../core/sync/Account';
import { ListRow, Panel, Section } from '../../ui';
import { useServices } from '../shell/useServices';
import { SyncStatusRow } from './SyncStatusRow';

function describeAccount({ state, codeRequest }: Account): { title: string; subtitle: string } {
  if (state.phase === 'signed-in') return { title: 'Account', subtitle: state.session.email };
  if (state.phase === 'choosing') {
    return { title: 'Finish signing in', subtitle: 'Choose what happens to this device’s data' };
  }
  return codeRequest
    ? { title: 'Finish signing in', subtitle: `Enter the code sent to ${codeRequest.email}` }
    : { title: 'Sign in', subtitle: 'Sync groups, beacons and regions across your devices' };
}

export const SyncSettingsSection = observer(function SyncSettingsSection(): ReactNode {
  const { account } = useServices();
  const { state } = account;
  return (
    <Section title="Sync">
      <Panel>
        <ListRow
          icon={CircleUser}
          {...describeAccount(account)}
          onPress={() => router.navigate('/settings/account')}
        />
        {state.phase === 'signed-in' && <SyncStatusRow loop={state.loop} />}
      </Panel>
    </Section>
  );
});
