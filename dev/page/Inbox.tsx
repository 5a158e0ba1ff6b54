import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, ListRow, Panel, Section, Text } from '../../src/ui';
import { useLab } from '../client/LabProvider';

const VISIBLE_MAIL_COUNT = 3;

/** The codes that the sync server would send by e-mail, newest first. It appears with the first. */
export const Inbox = observer(function Inbox(): ReactNode {
  const { inbox } = useLab().state;
  if (inbox.length === 0) return null;
  return (
    <View role="log" aria-label="Inbox">
      <Section title="Inbox">
        <Panel>
          {inbox.slice(0, VISIBLE_MAIL_COUNT).map(({ id, to, code }, index) => (
            <ListRow
              key={id}
              icon={Mail}
              title={index === 0 ? 'Newest code' : 'Earlier code'}
              subtitle={to}
              trailing={
                <Text variant="monoStrong" selectable>
                  {code}
                </Text>
              }
              control={
                <IconButton
                  label={`Copy code ${code}`}
                  icon={Copy}
                  onPress={() => void setStringAsync(code)}
                />
              }
            />
          ))}
        </Panel>
      </Section>
    </View>
  );
});
