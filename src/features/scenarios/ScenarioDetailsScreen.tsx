import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { createDetailsFormSchema } from '../../core/scenario/forms';
import type { StoredScenario } from '../../core/scenario/ScenarioStore';
import {
  Button,
  Column,
  FormTextField,
  navigateBack,
  Panel,
  Screen,
  Section,
  SwitchRow,
  useUnsavedChangesGuard,
} from '../../ui';
import { MissingItemScreen } from '../shell/MissingItemScreen';
import { useExclusiveCommand } from '../shell/useExclusiveCommand';
import { useServices } from '../shell/useServices';
import { getScenarioHref, SCENARIOS_HREF } from './routes';

function DetailsForm({ scenario }: { readonly scenario?: StoredScenario }): ReactNode {
  const { scenarioStore } = useServices();
  const runCommand = useExclusiveCommand();
  const isNameAvailable = (name: string): boolean =>
    [undefined, scenario?.id].includes(scenarioStore.findByName(name)?.id);
  const { name = '', repeat = 1 } = scenario ?? {};
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createDetailsFormSchema(isNameAvailable)),
    mode: 'onChange',
    defaultValues: {
      name,
      isEndless: repeat === 'forever',
      repeatCount: repeat === 'forever' ? '1' : String(repeat),
    },
  });
  const { field: isEndless } = useController({ control, name: 'isEndless' });
  const allowLeave = useUnsavedChangesGuard(formState.isDirty);
  const backHref = scenario ? getScenarioHref(scenario.id) : SCENARIOS_HREF;

  const saveDetails = handleSubmit(async (details) => {
    if (scenario) {
      await scenarioStore.updateDetails(scenario.id, details);
      allowLeave();
      navigateBack(backHref);
    } else {
      const scenarioId = await scenarioStore.addScenario({ ...details, steps: [] });
      allowLeave();
      router.replace(getScenarioHref(scenarioId));
    }
  });
  const onSubmit = (): void => runCommand(saveDetails);

  return (
    <Screen
      title={scenario ? 'Edit scenario' : 'New scenario'}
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
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!scenario}
        hint={
          scenario && 'Links find a scenario by its name. After renaming it, copy its link again.'
        }
        onSubmit={onSubmit}
      />

      <Section title="Repeat">
        <Column gap="lg">
          <Panel>
            <SwitchRow
              label="Repeat until stopped"
              value={isEndless.value}
              onValueChange={isEndless.onChange}
            />
          </Panel>
          {!isEndless.value && (
            <FormTextField
              control={control}
              name="repeatCount"
              label="Times to play"
              kind="integer"
              onSubmit={onSubmit}
            />
          )}
        </Column>
      </Section>
    </Screen>
  );
}

/** Edits the name and the repeat count. Without a `scenarioId` parameter it creates a scenario. */
export const ScenarioDetailsScreen = observer(function ScenarioDetailsScreen(): ReactNode {
  const { scenarioId } = useLocalSearchParams<{ scenarioId?: string }>();
  const { scenarioStore } = useServices();
  if (scenarioId === undefined) return <DetailsForm />;
  const scenario = scenarioStore.getScenario(scenarioId);
  return scenario ? (
    <DetailsForm scenario={scenario} />
  ) : (
    <MissingItemScreen noun="scenario" listHref={SCENARIOS_HREF} />
  );
});
