import { zodResolver } from '@hookform/resolvers/zod';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { formatDbm } from '../../core/common/text';
import { solveAppearAt, type AppearAtResult } from '../../core/scenario/appearAt';
import { appearAtFormSchema } from '../../core/scenario/forms';
import { Button, Dialog, Display, FieldPair, FormTextField, Text, useAnnouncement } from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';

function formatMeters(distanceM: number): string {
  return `${distanceM.toLocaleString('en-US')} m`;
}

function formatRange({ minDistanceM, maxDistanceM }: AppearAtResult): string {
  return `${formatMeters(minDistanceM)} to ${formatMeters(maxDistanceM)}`;
}

function ResultReadout({ result }: { readonly result: AppearAtResult }): ReactNode {
  const outcome = `Appears at about ${formatMeters(result.distanceM)}`;
  useAnnouncement(outcome);
  return (
    <>
      <Text variant="readout" color="accent">
        {formatDbm(result.measuredPower)}
      </Text>
      <Text variant="captionStrong">{outcome}</Text>
    </>
  );
}

interface Props {
  readonly onApply: (measuredPower: number) => void;
  readonly onClose: () => void;
}

export const AppearAtDialog = observer(function AppearAtDialog({
  onApply,
  onClose,
}: Props): ReactNode {
  const { receiverSetup, settings } = useServices();
  const runCommand = useCommand();
  const { pathLossN } = settings.value;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(appearAtFormSchema),
    mode: 'onTouched',
    defaultValues: {
      targetDistanceM: '5',
      actualDistanceM: String(receiverSetup.value.actualDistanceM),
      calibratedPower: String(receiverSetup.value.calibratedPower),
    },
  });
  const input = appearAtFormSchema.safeParse(useWatch({ control })).data;
  const result = input && solveAppearAt(input.targetDistanceM, { ...input, pathLossN });

  const applyPower = handleSubmit(async ({ targetDistanceM, ...setup }) => {
    const { isReachable, measuredPower } = solveAppearAt(targetDistanceM, { ...setup, pathLossN });
    if (!isReachable) return;
    onClose();
    onApply(measuredPower);
    await receiverSetup.update(() => setup);
  });
  const fieldProps = { control, selectTextOnFocus: true, onSubmit: () => runCommand(applyPower) };

  return (
    <Dialog
      title="Appear at"
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label="Use this power" variant="primary" onPress={fieldProps.onSubmit} />
        </>
      }
    >
      <FormTextField
        {...fieldProps}
        name="targetDistanceM"
        label="Distance the receiver should report"
        kind="decimal"
        suffix="m"
        hint={result && `Reachable: ${formatRange(result)}`}
        error={
          result && !result.isReachable ? `Out of reach. Enter ${formatRange(result)}` : undefined
        }
      />
      <FieldPair>
        <FormTextField
          {...fieldProps}
          name="actualDistanceM"
          label="Real distance"
          kind="decimal"
          suffix="m"
        />
        <FormTextField
          {...fieldProps}
          name="calibratedPower"
          label="Real RSSI at 1 m"
          kind="signed"
          suffix="dBm"
        />
      </FieldPair>
      <Display role="status">
        {result?.isReachable ? (
          <ResultReadout result={result} />
        ) : (
          <Text color="textSecondary">Check the fields above to see the power.</Text>
        )}
      </Display>
      <Text variant="caption" color="textSecondary">
        This moves only estimates that use measured power: the signal strength stays the same. An
        iPhone needs about 30 s to follow. The path-loss exponent, {pathLossN.toFixed(1)}, comes
        from Settings.
      </Text>
    </Dialog>
  );
});
