import Copy from 'lucide-react-native/icons/copy';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactNode } from 'react';

import type { Owner } from '../../core/sync/Ownership';
import { Banner, Button, Panel, Row, Screen, Text } from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { ReplaceReviewStep } from './ReplaceReviewStep';

function describePreviousOwner(previousOwner: Owner, user: Owner): string {
  const { email, serverUrl } = previousOwner;
  if (serverUrl !== user.serverUrl) return `${email} on ${serverUrl}`;
  return email === user.email ? `an earlier account of ${email}` : email;
}

interface Props {
  readonly user: Owner;
  readonly previousOwner: Owner;
}

export function OwnerChoiceStep({ user, previousOwner }: Props): ReactNode {
  const { account } = useServices();
  const runCommand = useCommand();
  const [isReviewing, setIsReviewing] = useState(false);
  if (isReviewing) return <ReplaceReviewStep onBack={() => setIsReviewing(false)} />;

  return (
    <Screen
      title="Switch account"
      backHref="/settings"
      footer={
        <Button label="Cancel sign-in" onPress={() => runCommand(() => account.signOut())} grow />
      }
    >
      <Banner
        title="This device holds another account’s data"
        detail={`It belongs to ${describePreviousOwner(previousOwner, user)}. Nothing is sent until you choose.`}
      />
      <Panel padded>
        <Text color="textSecondary">
          Keep the groups, beacons and regions on this device, and add them to{' '}
          <Text variant="bodyStrong">{user.email}</Text>.
        </Text>
        <Row>
          <Button
            label="Copy into this account"
            icon={Copy}
            onPress={() => runCommand(() => account.transferLibrary('copy'))}
          />
        </Row>
      </Panel>
      <Panel padded>
        <Text color="textSecondary">
          Remove them from this device, and show only what this account holds. You see the list
          first.
        </Text>
        <Row>
          <Button label="Replace…" icon={Replace} onPress={() => setIsReviewing(true)} />
        </Row>
      </Panel>
    </Screen>
  );
}
