import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import Code from 'lucide-react-native/icons/code';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { ListRow, Panel, Section } from '../../ui';
import { useCommand } from '../shell/useCommand';

const LICENSE_URL = 'https://www.gnu.org/licenses/agpl-3.0.html';

export function AboutSection(): ReactNode {
  const runCommand = useCommand();
  const version = Constants.expoConfig?.version;
  const sourceUrl = z.string().min(1).safeParse(Constants.expoConfig?.extra?.sourceUrl).data;
  return (
    <Section
      title="About"
      note="IBM Plex is used under the SIL Open Font License, and the Lucide icons under the ISC License."
    >
      <Panel>
        <ListRow
          icon={Info}
          title="Ble Beacon Simulator"
          subtitle={version && `Version ${version}`}
        />
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          subtitle="The app collects no user data. Nothing leaves this device unless you sign in or share it."
        />
        <ListRow
          icon={Code}
          title="Source code"
          subtitle={sourceUrl ?? 'Whoever gave you this build must also offer you its source code.'}
          onPress={sourceUrl ? () => runCommand(() => openURL(sourceUrl)) : undefined}
        />
        <ListRow
          icon={Scale}
          title="License"
          subtitle="AGPL-3.0. You may use, study, change and share this app under its terms. It comes with no warranty."
          onPress={() => runCommand(() => openURL(LICENSE_URL))}
        />
      </Panel>
    </Section>
  );
}
