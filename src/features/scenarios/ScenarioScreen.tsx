import { router, useLocalSearchParams } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { MAX_STEP_COUNT } from '../../core/scenario/model';
import { serializeScenarioFile } from '../../core/scenario/scenarioFile';
import type { StoredScenario } from '../../core/scenario/ScenarioStore';
import { createFileName } from '../../core/system/createFileName';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  navigateBack,
  Row,
  Screen,
  SectionLabel,
  Toolbar,
  useConfirm,
  VirtualList,
} from '../../ui';
import { CopyLinkButton } from '../links/CopyLinkButton';
import { MissingItemScreen } from '../shell/MissingItemScreen';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { PlayerDisplay } from './PlayerDisplay';
import { getScenarioHref, getStepHref, SCENARIOS_HREF } from './routes';
import { StepRow } from './StepRow';
import { useFollowMovedStep } from './useFollowMovedStep';

interface Props {
  readonly scenario: StoredScenario;
}

function openDetailsEditor(scenarioId: string): void {
  router.navigate(`${getScenarioHref(scenarioId)}/edit`);
}

function DeleteButton({ scenario }: Props): ReactNode {
  const { scenarioStore } = useServices();
  const runCommand = useCommand();
  const confirm = useConfirm();

  async function deleteScenario(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${scenario.name}”?`,
      message: 'A scenario is stored on this device only. This cannot be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    navigateBack(SCENARIOS_HREF);
    await scenarioStore.deleteScenario(scenario.id);
  }

  return (
    <Button
      label="Delete scenario"
      icon={Trash}
      variant="danger"
      onPress={() => runCommand(deleteScenario)}
    />
  );
}

function ScenarioActions({ scenario }: Props): ReactNode {
  const { files } = useServices();
  const runCommand = useCommand();

  function exportScenario(): Promise<void> {
    const fileName = createFileName(scenario.name, 'json');
    return files.shareTextFile(
      { fileName, text: serializeScenarioFile(scenario) },
      'application/json',
    );
  }

  return (
    <Row wrap>
      <Button label="Repeat" icon={Repeat} grow onPress={() => openDetailsEditor(scenario.id)} />
      <Button label="Export" icon={Share} grow onPress={() => runCommand(exportScenario)} />
      <CopyLinkButton link={{ action: 'scenario/start', name: scenario.name }} grow />
    </Row>
  );
}

export const ScenarioScreen = observer(function ScenarioScreen(): ReactNode {
  const { scenarioId } = useLocalSearchParams<{ scenarioId: string }>();
  const { scenarioPlayer, scenarioStore } = useServices();
  const runCommand = useCommand();
  const [expandedStepKey, setExpandedStepKey] = useState<number | null>(null);
  const scenario = scenarioStore.getScenario(scenarioId);
  const listRef = useFollowMovedStep(scenario?.steps ?? [], expandedStepKey);
  if (!scenario) return <MissingItemScreen noun="scenario" listHref={SCENARIOS_HREF} />;

  const playback =
    scenarioPlayer.playback?.scenarioId === scenarioId ? scenarioPlayer.playback : null;
  const hasSteps = scenario.steps.length > 0;
  const isFull = scenario.steps.length >= MAX_STEP_COUNT;
  return (
    <Screen
      title={scenario.name}
      shortTitle="Scenario"
      backHref={SCENARIOS_HREF}
      scroll={false}
      actions={
        <Button
          label="Edit"
          accessibilityLabel="Edit scenario"
          icon={Pencil}
          variant="plain"
          onPress={() => openDetailsEditor(scenarioId)}
        />
      }
      footer={
        <Column fill>
          <Toolbar>
            <Button
              label="Add step"
              icon={Plus}
              variant={hasSteps ? 'secondary' : 'primary'}
              grow
              disabled={isFull}
              onPress={() => router.navigate(getStepHref(scenarioId, 'new'))}
            />
            <Button
              label={playback ? 'Restart' : 'Play'}
              icon={playback ? RotateCcw : Play}
              variant={playback ? 'secondary' : 'primary'}
              grow
              disabled={!hasSteps}
              onPress={() => runCommand(() => scenarioPlayer.play(scenarioId, scenario))}
            />
          </Toolbar>
        </Column>
      }
    >
      <VirtualList
        ref={listRef}
        items={scenario.steps}
        getKey={(step) => String(step.key)}
        header={
          hasSteps && (
            <>
              <PlayerDisplay scenario={scenario} playback={playback} />
              {playback && playback.scenario !== scenario && (
                <Banner tone="neutral" title="Restart to play your changes" />
              )}
              <ScenarioActions scenario={scenario} />
              <SectionLabel>{isFull ? 'Steps · limit reached' : 'Steps'}</SectionLabel>
            </>
          )
        }
        footer={<DeleteButton scenario={scenario} />}
        empty={
          <EmptyState
            icon={ListPlus}
            title="No steps yet"
            description="A step broadcasts one beacon, or keeps silent, for as long as you choose."
          />
        }
        renderItem={(step, index) => (
          <StepRow
            scenario={scenario}
            step={step}
            stepNumber={index + 1}
            isCurrent={playback?.current.step === step}
            isExpanded={expandedStepKey === step.key}
            onExpand={setExpandedStepKey}
          />
        )}
      />
    </Screen>
  );
});
