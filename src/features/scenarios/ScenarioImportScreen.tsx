import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeStep } from '../../core/scenario/describe';
import type { Scenario } from '../../core/scenario/model';
import { parseScenarioFile } from '../../core/scenario/scenarioFile';
import { Button, ListRow, Screen, SectionLabel, Text, VirtualList } from '../../ui';
import { useExclusiveCommand } from '../shell/useExclusiveCommand';
import { useServices } from '../shell/useServices';
import { DocumentImportScreen, type PreviewControls } from '../transfer/DocumentImportScreen';
import { PlayerDisplay } from './PlayerDisplay';
import { getScenarioHref, SCENARIOS_HREF } from './routes';

interface PreviewProps extends PreviewControls {
  readonly scenario: Scenario;
}

function ScenarioPreview({ scenario, onBack, allowLeave }: PreviewProps): ReactNode {
  const { scenarioStore } = useServices();
  const runCommand = useExclusiveCommand();

  async function importScenario(): Promise<void> {
    const scenarioId = await scenarioStore.addScenario(scenario);
    allowLeave();
    router.replace(getScenarioHref(scenarioId));
  }

  return (
    <Screen
      title="Import preview"
      onBack={onBack}
      scroll={false}
      footer={
        <Button
          label="Add scenario"
          variant="primary"
          grow
          onPress={() => runCommand(importScenario)}
        />
      }
    >
      <VirtualList
        items={scenario.steps}
        getKey={(_, index) => String(index)}
        header={
          <>
            <Text variant="heading" headingLevel={2}>
              {scenario.name}
            </Text>
            <PlayerDisplay scenario={scenario} playback={null} />
            <SectionLabel>Steps</SectionLabel>
          </>
        }
        renderItem={(step, index) => (
          <ListRow title={`${index + 1}. ${describeStep(step)}`}>
            {step.beacon && (
              <Text variant="monoCaption" color="textSecondary">
                {step.beacon.proximityUuid}
              </Text>
            )}
          </ListRow>
        )}
      />
    </Screen>
  );
}

export function ScenarioImportScreen(): ReactNode {
  return (
    <DocumentImportScreen
      title="Import scenario"
      backHref={SCENARIOS_HREF}
      introduction="Add a scenario that you or a teammate exported or wrote. You see its steps before it is added."
      fieldLabel="Scenario text"
      placeholder={'{"format":"beacon-scenario", …}'}
      parseText={parseScenarioFile}
      renderPreview={(scenario, controls) => <ScenarioPreview scenario={scenario} {...controls} />}
    />
  );
}
