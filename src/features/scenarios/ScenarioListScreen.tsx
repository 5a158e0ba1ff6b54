import { router } from 'expo-router';
import Import from 'lucide-react-native/icons/import';
import Layers from 'lucide-react-native/icons/layers';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { formatCount } from '../../core/common/text';
import { describeScenario } from '../../core/scenario/describe';
import type { StoredScenario } from '../../core/scenario/ScenarioStore';
import {
  Badge,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Panel,
  Row,
  Screen,
  SectionLabel,
  StopIcon,
  VirtualList,
} from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { getScenarioHref, SCENARIOS_HREF } from './routes';
import { TemplateDialog } from './TemplateDialog';

const ScenarioRow = observer(function ScenarioRow({
  scenario,
}: {
  readonly scenario: StoredScenario;
}): ReactNode {
  const { scenarioPlayer: player } = useServices();
  const runCommand = useCommand();
  const { id, name, steps } = scenario;
  const isActive = player.playback?.scenarioId === id;
  const summary = describeScenario(scenario);
  const badge = player.isPlaying
    ? ({ label: 'Playing', icon: Play, tone: 'accent' } as const)
    : ({ label: 'Paused', icon: Pause, tone: 'neutral' } as const);
  return (
    <ListRow
      title={name}
      subtitle={summary}
      accessibilityLabel={`${name}, ${summary}${isActive ? `, ${badge.label}` : ''}`}
      onPress={() => router.navigate(getScenarioHref(id))}
      control={
        <IconButton
          label={`${isActive ? 'Stop' : 'Play'} ${name}`}
          icon={isActive ? StopIcon : Play}
          disabled={!isActive && steps.length === 0}
          onPress={() => runCommand(() => (isActive ? player.stop() : player.play(id, scenario)))}
        />
      }
      badges={isActive && <Badge {...badge} />}
    />
  );
});

export const ScenarioListScreen = observer(function ScenarioListScreen(): ReactNode {
  const { scenarios } = useServices().scenarioStore;
  const [isTemplateDialogOpen, setIsTemplateDialogOpen] = useState(false);
  return (
    <Screen title="Scenarios" backHref="/beacons" scroll={false}>
      <VirtualList
        items={scenarios}
        header={
          <>
            <Row wrap>
              <Button
                label="New scenario"
                icon={Plus}
                variant="primary"
                grow
                onPress={() => router.navigate(`${SCENARIOS_HREF}/new`)}
              />
              <Button
                label="Import"
                accessibilityLabel="Import scenario"
                icon={Import}
                grow
                onPress={() => router.navigate(`${SCENARIOS_HREF}/import`)}
              />
            </Row>
            <Panel>
              <ListRow
                icon={Layers}
                title="From a group"
                subtitle="Make one from a template"
                onPress={() => setIsTemplateDialogOpen(true)}
              />
            </Panel>
            {scenarios.length > 0 && (
              <SectionLabel>{formatCount(scenarios.length, 'scenario')}</SectionLabel>
            )}
          </>
        }
        getKey={(scenario) => scenario.id}
        renderItem={(scenario) => <ScenarioRow scenario={scenario} />}
        empty={
          <EmptyState
            icon={Route}
            title="No scenarios yet"
            description="A scenario plays beacons and silences in order, so your app sees a whole visit while you sit still. The quickest start is from a group."
          />
        }
      />
      {isTemplateDialogOpen && <TemplateDialog onClose={() => setIsTemplateDialogOpen(false)} />}
    </Screen>
  );
});
