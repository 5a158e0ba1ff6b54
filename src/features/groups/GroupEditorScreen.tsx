import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import Dices from 'lucide-react-native/icons/dices';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { MAX_NAME_LENGTH } from '../../core/beacon/fields';
import { groupInputSchema, type BeaconGroup, type GroupInput } from '../../core/library/model';
import {
  Button,
  Column,
  FormTextField,
  navigateBack,
  Row,
  Screen,
  useUnsavedChangesGuard,
} from '../../ui';
import { AS_USER_EDIT, KEEP_USER_EDITS } from '../shell/formOptions';
import { MissingItemScreen } from '../shell/MissingItemScreen';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';

function GroupForm({ group }: { readonly group: BeaconGroup | undefined }): ReactNode {
  const { libraryEditor, random } = useServices();
  const runCommand = useCommand();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(groupInputSchema),
    mode: 'all',
    values: { name: group?.name ?? '', proximityUuid: group?.proximityUuid ?? '' },
    resetOptions: KEEP_USER_EDITS,
  });
  const { isDirty, isSubmitting, isValid } = formState;
  const allowLeave = useUnsavedChangesGuard(isDirty);
  const parentHref = group ? `/beacons/${group.id}` : '/beacons';

  async function saveGroup(input: GroupInput): Promise<void> {
    if (group) {
      await libraryEditor.updateGroup(group.id, input);
      allowLeave();
      navigateBack(parentHref);
    } else {
      const { id } = await libraryEditor.createGroup(input);
      allowLeave();
      router.replace(`/beacons/${id}`);
    }
  }

  function submitForm(): void {
    if (!isSubmitting) runCommand(handleSubmit(saveGroup));
  }

  function generateUuid(): void {
    const uuid = random.createUuid().toUpperCase();
    setValue('proximityUuid', uuid, AS_USER_EDIT);
  }

  return (
    <Screen
      title={group ? 'Edit group' : 'New group'}
      backHref={parentHref}
      footer={
        <Button
          label="Save"
          variant="primary"
          disabled={!isValid}
          busy={isSubmitting}
          onPress={submitForm}
          grow
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint={`Up to ${MAX_NAME_LENGTH} characters`}
        autoFocus={!group}
        onSubmit={submitForm}
      />
      <Column gap="md">
        <FormTextField
          control={control}
          name="proximityUuid"
          label="UUID"
          kind="uuid"
          hint="Paste the proximity UUID that your app listens for, or generate a new one."
          onSubmit={submitForm}
        />
        <Row>
          <Button label="Generate" icon={Dices} onPress={generateUuid} />
        </Row>
      </Column>
    </Screen>
  );
}

export const GroupEditorScreen = observer(function GroupEditorScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  const { library } = useServices();
  const group = groupId === undefined ? undefined : library.getGroup(groupId);
  if (groupId !== undefined && !group)
    return <MissingItemScreen noun="group" listHref="/beacons" />;
  return <GroupForm key={groupId} group={group} />;
});
