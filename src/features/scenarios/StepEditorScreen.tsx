import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  createStepFormSchema,
  formatBeaconValues,
  type StepFormValues,
} from '../../core/scenario/forms';
import type { ScenarioStep } from '../../core/scenario/model';
import type { StoredScenario } from '../../core/scenario/ScenarioStore';
import {
  Button,
  FormTextField,
  navigateBack,
  Panel,
  Screen,
  SegmentedControl,
  useUnsavedChangesGuard,
} from '../../ui';
import { useServices } from '../shell/useServices';
import { FieldPair } from './FieldPair';
import { getScenarioHref } from './routes';
import { ScenarioNotFound } from './ScenarioNotFound';
import { StepBeaconFields } from './StepBeaconFields';
import { useExclusiveCommand } from './useExclusiveCommand';

const DEFAULT_SECONDS = 30;
const KIND_OPTIONS = [
  { value: 'beacon', label: 'Beacon' },
  { value: 'silence', label: 'Silence' },
] as const;

function getStepKind({ beacon, rampTo }: ScenarioStep): StepFormValues['kind'] {
  if (!beacon) return 'silence';
  return rampTo === undefined ? 'beacon' : 'ramp';
}

/** A step without a beacon of its own starts from the scenario's last one. */
function createDefaultValues({ steps }: StoredScenario, stepIndex: number): StepFormValues {
  const step = steps[stepIndex];
  const lastBeacon = steps.flatMap(({ beacon }) => beacon ?? []).pop();
  return {
    ...formatBeaconValues(step?.beacon ?? lastBeacon),
    kind: step ? getStepKind(step) : 'beacon',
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
  const isSilence = useWatch({ control, name: 'kind' }) === 'silence';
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

  function selectKind(kind: 'beacon' | 'silence'): void {
    // Choosing "Beacon" again must not turn a ramp into a steady step.
    if (isSilence || kind === 'silence') form.setValue('kind', kind, { shouldDirty: true });
  }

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
      <Panel padded>
        <SegmentedControl
          label="Kind of step"
          options={KIND_OPTIONS}
          value={isSilence ? 'silence' : 'beacon'}
          onValueChange={selectKind}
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
      </Panel>
      {!isSilence && <StepBeaconFields form={form} onSubmit={onSubmit} />}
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
  if (!scenario) return <ScenarioNotFound />;
  if (stepNumber === 'new')
    return <StepForm scenario={scenario} initialIndex={scenario.steps.length} />;
  const stepIndex = Number(stepNumber) - 1;
  if (!scenario.steps[stepIndex]) return <ScenarioNotFound subject="step" />;
  return <StepForm scenario={scenario} initialIndex={stepIndex} />;
}
