import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeAnswerSchema } from '../../core/sync/protocol';
import { Banner, Button, Column, ErrorText, FormTextField, Row, Screen, Text } from '../../ui';
import { useServices } from '../shell/useServices';
import { useServerCall } from './useServerCall';

const formSchema = codeAnswerSchema.pick({ code: true });

interface Props {
  readonly email: string;
  readonly submitLabel: string;
  /** Marks the step as destructive. */
  readonly warning?: string;
  readonly onSubmit: (code: string) => Promise<void>;
  readonly onResend: () => Promise<void>;
}

export function CodeStep({ email, submitLabel, warning, onSubmit, onResend }: Props): ReactNode {
  const { account, notices } = useServices();
  const submission = useServerCall();
  const resend = useServerCall();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  function submitForm(): void {
    submission.startCall(handleSubmit(({ code }) => onSubmit(code)));
  }

  async function resendCode(): Promise<void> {
    await onResend();
    reset();
    submission.clearError();
    notices.showInfo('A new code is on its way', 'The earlier one no longer works.');
  }

  return (
    <Screen
      title="Enter the code"
      backHref="/settings"
      // A destructive step must not be waiting when the user next opens this screen.
      onBack={warning ? () => account.cancelCodeRequest() : undefined}
      footer={
        <>
          <Button label="Cancel" onPress={() => account.cancelCodeRequest()} grow />
          <Button
            label={submitLabel}
            variant={warning ? 'destructive' : 'primary'}
            busy={submission.isPending}
            onPress={submitForm}
            grow
          />
        </>
      }
    >
      {warning !== undefined && (
        <Banner tone="warning" title="This cannot be undone" detail={warning} />
      )}
      <Text color="textSecondary">
        A code was sent to <Text variant="bodyStrong">{email}</Text>. It works for{' '}
        {CODE_LIFETIME_MINUTES} minutes.
      </Text>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        kind="oneTimeCode"
        hint={`${CODE_LENGTH} digits`}
        error={submission.error}
        autoFocus
        enterKeyHint="go"
        onChange={submission.clearError}
        onSubmit={submitForm}
      />
      <Column>
        <Row>
          <Button
            label="Send a new code"
            icon={Mail}
            busy={resend.isPending}
            onPress={() => resend.startCall(resendCode)}
          />
        </Row>
        {resend.error !== undefined && <ErrorText>{resend.error}</ErrorText>}
      </Column>
    </Screen>
  );
}
