import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { compareShallow } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { MAX_NAME_LENGTH } from '../../core/beacon/fields';
import { DuplicatePairError } from '../../core/library/LibraryEditor';
import type { BeaconConfig, BeaconGroup } from '../../core/library/model';
import { createBeaconLink } from '../../core/links/automationLink';
import {
  Button,
  Column,
  ErrorText,
  FieldPair,
  FormTextField,
  navigateBack,
  Screen,
  useConfirm,
  useUnsavedChangesGuard,
} from '../../ui';
import { CopyLinkButton } from '../links/CopyLinkButton';
import { KEEP_USER_EDITS } from '../shell/formOptions';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { beaconFormSchema, suggestNewBeacon, createFormValues } from './beaconForm';
import { BroadcastPanel } from './BroadcastPanel';
import { IdentifierField } from './IdentifierField';
import { MeasuredPowerField } from './MeasuredPowerField';

interface Props {
  readonly group: BeaconGroup;
  /** Undefined for a new beacon. */
  readonly beacon: BeaconConfig | undefined;
}

export const BeaconEditor = observer(function BeaconEditor({ group, beacon }: Props): ReactNode {
  const { broadcastCommands, library, libraryEditor } = useServices();
  const runCommand = useCommand();
  const confirm = useConfirm();
  const [suggestedBeacon] = useState(() => suggestNewBeacon(library.getBeacons(group.id)));
  const savedValues = createFormValues(beacon ?? suggestedBeacon);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(beaconFormSchema),
    mode: 'onChange',
    values: savedValues,
    resetOptions: KEEP_USER_EDITS,
  });
  const values = { ...savedValues, ...useWatch({ control }) };
  const hasUnsavedChanges = !compareShallow(values, savedValues);
  const isOnAir = beacon !== undefined && broadcastCommands.getBeaconState(beacon.id) !== 'off';
  // The power of a live beacon stores itself, also after the editor has closed.
  const discardableValues = isOnAir
    ? { ...values, measuredPower: savedValues.measuredPower }
    : values;
  const allowLeave = useUnsavedChangesGuard(!compareShallow(discardableValues, savedValues));
  const pairText = `${values.major}/${values.minor}`;
  const [pairError, setPairError] = useState<{ pairText: string; message: string } | null>(null);

  function closeEditor(): void {
    allowLeave();
    navigateBack(`/beacons/${group.id}`);
  }

  function saveBeacon(onSaved: () => unknown): void {
    if (formState.isSubmitting) return;
    const submitForm = handleSubmit(async (input) => {
      try {
        if (beacon) await libraryEditor.updateBeacon(beacon.id, input);
        else await libraryEditor.createBeacon(group.id, input);
        runCommand(onSaved);
      } catch (error) {
        if (!(error instanceof DuplicatePairError)) throw error;
        setPairError({ pairText, message: error.message });
        setFocus('minor');
      }
    });
    runCommand(submitForm);
  }

  const saveAndClose = (): void => saveBeacon(closeEditor);

  async function deleteBeacon({ id, label }: BeaconConfig): Promise<void> {
    const isLive = broadcastCommands.liveBeacon?.id === id;
    const isConfirmed = await confirm({
      title: `Delete “${label}”?`,
      message: `${isLive ? 'Its broadcast stops first. ' : ''}This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    closeEditor();
    await broadcastCommands.stopAndDeleteBeacon(id);
  }

  return (
    <Screen
      title={beacon ? 'Edit beacon' : 'New beacon'}
      backHref={`/beacons/${group.id}`}
      footer={
        <Button
          label="Save"
          variant="primary"
          busy={formState.isSubmitting}
          onPress={saveAndClose}
          grow
        />
      }
    >
      <Column gap="lg">
        <FormTextField
          control={control}
          name="label"
          label="Label"
          hint={beacon ? undefined : `Up to ${MAX_NAME_LENGTH} characters. It is not broadcast.`}
          autoFocus={!beacon}
          onSubmit={saveAndClose}
        />
        <Column gap="xs">
          <FieldPair>
            <IdentifierField control={control} onSubmit={saveAndClose} name="major" label="Major" />
            <IdentifierField control={control} onSubmit={saveAndClose} name="minor" label="Minor" />
          </FieldPair>
          {pairError?.pairText === pairText && <ErrorText>{pairError.message}</ErrorText>}
        </Column>
      </Column>
      <Column gap="md">
        {beacon && (
          <BroadcastPanel
            beacon={beacon}
            onSaveAndStart={
              hasUnsavedChanges
                ? () => saveBeacon(() => broadcastCommands.startBeacon(beacon.id))
                : undefined
            }
          />
        )}
        <MeasuredPowerField
          control={control}
          beacon={beacon}
          isOnAir={isOnAir}
          onSubmit={saveAndClose}
        />
      </Column>
      {beacon && (
        <Column>
          <CopyLinkButton link={createBeaconLink(group, beacon)} />
          <Button
            label="Delete beacon"
            icon={Trash}
            variant="danger"
            onPress={() => runCommand(() => deleteBeacon(beacon))}
          />
        </Column>
      )}
    </Screen>
  );
});
