import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { compareShallow } from 'mobx';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import type { MonitoredRegion, RegionInput } from '../../core/library/model';
import { DuplicateRegionError } from '../../core/monitoring/Monitoring';
import { compareFilters } from '../../core/monitoring/regionFilter';
import {
  Button,
  navigateBack,
  Panel,
  Screen,
  Section,
  SwitchRow,
  useConfirm,
  useUnsavedChangesGuard,
} from '../../ui';
import { KEEP_USER_EDITS } from '../shell/formOptions';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { RegionFilterFields } from './RegionFilterFields';
import { createFormValues, regionFormSchema } from './regionForm';
import { useMonitoring } from './useMonitoring';

const NOTIFICATION_FIELDS = [
  { name: 'notifyEntry', label: 'Notify on entry' },
  { name: 'notifyExit', label: 'Notify on exit' },
] as const;

interface Props {
  /** Undefined for a new region. */
  readonly region?: MonitoredRegion;
}

export function RegionEditor({ region }: Props): ReactNode {
  const { libraryEditor } = useServices();
  const monitoring = useMonitoring();
  const runCommand = useCommand();
  const confirm = useConfirm();
  const savedValues = createFormValues(region);
  const form = useForm({
    resolver: zodResolver(regionFormSchema),
    mode: 'onChange',
    values: savedValues,
    resetOptions: KEEP_USER_EDITS,
  });
  const { control, trigger } = form;
  const { isSubmitting } = form.formState;
  const values = { ...savedValues, ...useWatch({ control }) };
  const allowLeave = useUnsavedChangesGuard(!compareShallow(values, savedValues));
  const { data: validInput } = regionFormSchema.safeParse(values);
  const [duplicate, setDuplicate] = useState<{ input: RegionInput; message: string } | null>(null);
  const isDuplicate = duplicate && validInput && compareFilters(duplicate.input, validInput) === 0;

  // The minor's error depends on the major, and a change validates its own field only.
  useEffect(() => void trigger('minor'), [values.major, trigger]);

  function closeEditor(): void {
    allowLeave();
    navigateBack('/monitoring');
  }

  async function saveRegion(input: RegionInput): Promise<void> {
    try {
      await (region ? monitoring.updateRegion(region.id, input) : monitoring.addRegion(input));
      closeEditor();
    } catch (error) {
      if (!(error instanceof DuplicateRegionError)) throw error;
      setDuplicate({ input, message: error.message });
    }
  }

  async function deleteRegion(regionId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this region?',
      message: 'It will no longer be monitored. Its events stay in the log.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await libraryEditor.deleteRegion(regionId);
    closeEditor();
  }

  function submitForm(): void {
    if (!isSubmitting) runCommand(form.handleSubmit(saveRegion));
  }

  return (
    <Screen
      title={region ? 'Edit region' : 'New region'}
      backHref="/monitoring"
      footer={
        <Button
          label="Save"
          variant="primary"
          grow
          disabled={!validInput}
          busy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <RegionFilterFields
        form={form}
        error={isDuplicate ? duplicate.message : undefined}
        onSubmit={submitForm}
      />
      <Section
        title="Notifications"
        note="The log records every entry and exit either way. Monitoring needs location access set to “always”."
      >
        <Panel>
          {NOTIFICATION_FIELDS.map(({ name, label }) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field }) => (
                <SwitchRow label={label} value={field.value} onValueChange={field.onChange} />
              )}
            />
          ))}
        </Panel>
      </Section>
      {region && (
        <Button
          label="Delete region"
          icon={Trash}
          variant="danger"
          onPress={() => runCommand(() => deleteRegion(region.id))}
        />
      )}
    </Screen>
  );
}
