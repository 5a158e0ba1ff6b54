import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { UserError } from '../../core/common/errors';
import {
  applyTemplate,
  SCENARIO_TEMPLATES,
  type ScenarioTemplate,
} from '../../core/scenario/templates';
import { ListRow, Panel } from '../../ui';
import { useExclusiveCommand } from '../shell/useExclusiveCommand';
import { useServices } from '../shell/useServices';
import { getScenarioHref } from './routes';

interface Props {
  readonly groupId: string;
  /** Called as soon as a template is chosen. */
  readonly onChoose?: () => void;
}

/** One tap makes a scenario from the group, and opens it. */
export function ScenarioTemplateList({ groupId, onChoose }: Props): ReactNode {
  const { library, scenarioStore, settings } = useServices();
  const runCommand = useExclusiveCommand();

  async function createScenario(template: ScenarioTemplate): Promise<void> {
    onChoose?.();
    const group = library.getGroup(groupId);
    if (!group) throw new UserError('This group no longer exists');
    const beacons = library.getBeacons(groupId);
    const scenario = applyTemplate(template, { ...group, beacons }, settings.value.pathLossN);
    router.push(getScenarioHref(await scenarioStore.addScenario(scenario)));
  }

  return (
    <Panel>
      {SCENARIO_TEMPLATES.map((template) => (
        <ListRow
          key={template.title}
          title={template.title}
          subtitle={template.description}
          onPress={() => runCommand(() => createScenario(template))}
        />
      ))}
    </Panel>
  );
}
