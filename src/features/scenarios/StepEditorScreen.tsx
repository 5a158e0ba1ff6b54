import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  createStepFormSchema,
  formatBeaconValues,
  type StepFormValues,
} from '../../core/scenario/forms';
import type { StoredScenario } from '../../core/scenario/ScenarioStore';
import {
  Button,
  Column,
  FieldPair,
  FormTextField,
  navigateBack,
  Screen,
  SegmentedControl,
  useUnsavedChangesGuard,
} from '../../ui';
import { MissingItemScreen } from '../shell/MissingItemScreen';
import { useExclusiveCommand } from '../shell/useExclusiveCommand';
import { useServices } from '../shell/useServices';
import { getScenarioHref, SCENARIOS_HREF } from './routes';
import { StepBeaconFields } from './StepBeaconFields';

const DEFAULT_SECONDS = 30;
const KIND_OPTIONS = [
  { value: 'beacon', label: 'Beacon' },
  { value: 'silence', label: 'Silence' },
] as const;

/** A step without a beacon of its own starts from the scenario's last one. */
function createDefaultValues({ steps }: StoredScenario, stepIndex: number): StepFormValues {
  const step = steps[stepIndex];
  const lastBeacon = steps.flatMap(({ beacon }) => beacon ?? []).pop();
  return {
    ...formatBeaconValues(step?.beacon ?? lastBeacon),
    kind: step && !step.beacon ? 'silence' : 'beacon',
    powerMode: step?.rampTo === undefined ? 'steady' : 'ramp',
    rampTo: String(step?.rampTo ?? ''),
    seconds: String(step?.seconds ?? DEFAULT_SECONDS),
    stepNumber: String(stepIndex + 1),
  };
}

interface Props {
  readonly scenario: StoredScenario;
  /** The step count, for a new step. */
  readonly initialIndex: number;
}

function StepForm({ scenario, initialIndex }: Props): ReactNode {
  const { scenarioStore } = useServices();
  const runCommand = useExclusiveCommand();
  const editedStep = scenario.steps[initialIndex];
  const stepCount = scenario.steps.length + (editedStep ? 0 : 1);
  const form = useForm({
    resolver: zodResolver(createStepFormSchema(stepCount)),
    mode: 'onChange',
    defaultValues: createDefaultValues(scenario, initialIndex),
  });
  const { control, formState } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const allowLeave = useUnsavedChangesGuard(formState.isDirty);
  const backHref = getScenarioHref(scenario.id);

  const saveStep = form.handleSubmit(async ({ step, stepIndex }) => {
    await (editedStep
      ? scenarioStore.replaceStep(scenario.id, { ...step, key: editedStep.key }, stepIndex)
      : scenarioStore.addStep(scenario.id, step, stepIndex));
    allowLeave();
    navigateBack(backHref);
  });
  const onSubmit = (): void => runCommand(saveStep);

  return (
    <Screen
      title={editedStep ? `Step ${initialIndex + 1}` : 'New step'}
      backHref={backHref}
      footer={
        <Button
          label="Save"
          variant="primary"
          grow
          busy={formState.isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      <Column gap="lg">
        <SegmentedControl
          label="Kind of step"
          options={KIND_OPTIONS}
          value={kind.value}
          onValueChange={kind.onChange}
        />
        <FieldPair>
          <FormTextField
            control={control}
            name="seconds"
            label="Duration"
            kind="decimal"
            suffix="s"
            onSubmit={onSubmit}
          />
          <FormTextField
            control={control}
            name="stepNumber"
            label="Position"
            kind="integer"
            suffix={`of ${stepCount}`}
            onSubmit={onSubmit}
          />
        </FieldPair>
      </Column>
      {kind.value === 'beacon' && <StepBeaconFields form={form} onSubmit={onSubmit} />}
    </Screen>
  );
}

export function StepEditorScreen(): ReactNode {
  const { scenarioId, stepNumber } = useLocalSearchParams<{
    scenarioId: string;
    stepNumber: string;
  }>();
  const { scenarioStore } = useServices();
  // A snapshot, so that the form stays on its step when a save changes the numbering.
  const [scenario] = useState(() => scenarioStore.getScenario(scenarioId));
  if (!scenario) return <MissingItemScreen noun="scenario" listHref={SCENARIOS_HREF} />;
  if (stepNumber === 'new')
    return <StepForm scenario={scenario} initialIndex={scenario.steps.length} />;
  const stepIndex = Number(stepNumber) - 1;
  if (!scenario.steps[stepIndex])
    return <MissingItemScreen noun="step" listHref={getScenarioHref(scenarioId)} />;
  return <StepForm scenario={scenario} initialIndex={stepIndex} />;
}
