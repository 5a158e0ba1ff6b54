import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { signInSchema } from '../../core/sync/Account';
import { Banner, Button, FormTextField, Screen, Text } from '../../ui';
import { useServices } from '../shell/useServices';
import { useServerCall } from './useServerCall';

export function SignInStep(): ReactNode {
  const { account } = useServices();
  const { isPending, error, startCall } = useServerCall();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: account.getSignInDefaults(),
  });

  function submitForm(): void {
    startCall(handleSubmit((input) => account.requestSignInCode(input)));
  }

  return (
    <Screen
      title="Sign in"
      backHref="/settings"
      footer={
        <Button label="Send code" variant="primary" busy={isPending} onPress={submitForm} grow />
      }
    >
      {error ? (
        <Banner tone="danger" title="Could not get a code" detail={error} />
      ) : (
        <Text color="textSecondary">
          Keep your groups, beacons and monitored regions the same on all your devices. Everything
          else works without an account.
        </Text>
      )}
      <FormTextField
        control={control}
        name="serverUrl"
        label="Server address"
        kind="url"
        hint="The sync server that you or your team hosts, such as sync.example.com"
        enterKeyHint="next"
        onSubmit={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        kind="email"
        hint="You get a one-time code. The first sign-in creates your account."
        enterKeyHint="send"
        onSubmit={submitForm}
      />
    </Screen>
  );
}
