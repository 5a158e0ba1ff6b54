import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { compareShallow } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { uuidSchema } from '../../../core/beacon/fields';
import type { BeaconGroup } from '../../../core/library/model';
import { MAX_TARGET_COUNT } from '../../../core/scan/ScanTargets';
import {
  Button,
  Checkbox,
  Column,
  FormTextField,
  navigateBack,
  Screen,
  SectionLabel,
  Text,
  useUnsavedChangesGuard,
  VirtualList,
} from '../../../ui';
import { useCommand } from '../../shell/useCommand';
import { useServices } from '../../shell/useServices';
import { DefaultTargetOption } from './DefaultTargetOption';

const formSchema = z.object({ uuid: uuidSchema });
const LIMIT_MESSAGE = `A scan takes up to ${MAX_TARGET_COUNT} UUIDs. Uncheck one first.`;

interface TargetOption {
  readonly key: string;
  readonly name: string;
  readonly uuid: string;
}

function listOptions(
  typedUuids: readonly string[],
  groups: readonly BeaconGroup[],
): TargetOption[] {
  const groupOptions = groups.map(({ id, name, proximityUuid: uuid }) => ({ key: id, name, uuid }));
  const typedOptions = typedUuids
    .filter((uuid) => !groupOptions.some((option) => option.uuid === uuid))
    .map((uuid) => ({ key: uuid, name: 'Typed in', uuid }));
  return [...typedOptions, ...groupOptions];
}

function addDistinct(uuids: readonly string[], uuid: string): readonly string[] {
  return uuids.includes(uuid) ? uuids : [...uuids, uuid];
}

export const TargetsScreen = observer(function TargetsScreen(): ReactNode {
  const { scanner, library } = useServices();
  const runCommand = useCommand();
  const [chosenUuids, setChosenUuids] = useState(scanner.targetUuids);
  // Separate from the choice, so that an unchecked UUID keeps its row.
  const [typedUuids, setTypedUuids] = useState(scanner.targetUuids);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { uuid: '' } });
  const isChanged = !compareShallow(chosenUuids, scanner.targetUuids);
  const allowLeave = useUnsavedChangesGuard(isChanged || form.formState.isDirty);
  const isFull = chosenUuids.length >= MAX_TARGET_COUNT;

  /** Returns the choice including the typed UUID, or null if the field now shows an error. */
  async function addTypedUuid(): Promise<readonly string[] | null> {
    let nextUuids: readonly string[] | null = null;
    await form.handleSubmit(({ uuid }) => {
      if (isFull && !chosenUuids.includes(uuid)) {
        return form.setError('uuid', { message: LIMIT_MESSAGE });
      }
      nextUuids = addDistinct(chosenUuids, uuid);
      setChosenUuids(nextUuids);
      setTypedUuids(addDistinct(typedUuids, uuid));
    })();
    if (nextUuids) form.reset();
    return nextUuids;
  }

  async function applyChoice(): Promise<void> {
    const uuids = form.getValues('uuid').trim() ? await addTypedUuid() : chosenUuids;
    if (!uuids) return;
    await scanner.changeTargets(uuids);
    allowLeave();
    navigateBack('/scan');
  }

  function renderOption({ name, uuid }: TargetOption): ReactNode {
    const isChosen = chosenUuids.includes(uuid);
    const otherUuids = chosenUuids.filter((chosenUuid) => chosenUuid !== uuid);
    return (
      <Checkbox
        label={name}
        accessibilityLabel={`${name}, ${uuid}`}
        value={isChosen}
        disabled={isFull && !isChosen}
        onValueChange={() => setChosenUuids(isChosen ? otherUuids : [...otherUuids, uuid])}
      >
        <Text variant="monoCaption" color="textSecondary">
          {uuid}
        </Text>
      </Checkbox>
    );
  }

  return (
    <Screen
      title="Choose UUIDs"
      backHref="/scan"
      scroll={false}
      footer={
        <Button label="Done" variant="primary" grow onPress={() => runCommand(applyChoice)} />
      }
    >
      <VirtualList
        items={listOptions(typedUuids, library.groups)}
        getKey={(option) => option.key}
        renderItem={renderOption}
        header={
          <>
            <DefaultTargetOption
              isChosen={chosenUuids.length === 0}
              onChoose={() => setChosenUuids([])}
            />
            <Column gap="md">
              <FormTextField
                control={form.control}
                name="uuid"
                label="UUID"
                kind="uuid"
                enterKeyHint="done"
                placeholder="Type or paste a UUID"
                onSubmit={() => runCommand(addTypedUuid)}
              />
              <Button label="Add UUID" icon={Plus} onPress={() => runCommand(addTypedUuid)} />
            </Column>
            <SectionLabel>{`Only these · ${chosenUuids.length} of ${MAX_TARGET_COUNT}`}</SectionLabel>
          </>
        }
        empty={
          <Text color="textSecondary">
            Your groups, and each UUID that you add, are listed here.
          </Text>
        }
      />
    </Screen>
  );
});
