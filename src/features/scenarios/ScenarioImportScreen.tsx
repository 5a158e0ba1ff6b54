import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';

import { UserError } from '../../core/common/errors';
import type { Scenario } from '../../core/scenario/model';
import { parseScenarioFile } from '../../core/scenario/scenarioFile';
import { MAX_DOCUMENT_BYTE_COUNT } from '../../core/transfer/jsonDocument';
import {
  Banner,
  Button,
  Column,
  Panel,
  Screen,
  Text,
  TextField,
  useUnsavedChangesGuard,
} from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { PlayerDisplay } from './PlayerDisplay';
import { getScenarioHref, SCENARIOS_HREF } from './routes';
import { useExclusiveCommand } from './useExclusiveCommand';

export function ScenarioImportScreen(): ReactNode {
  const { files, scenarioStore } = useServices();
  const runCommand = useCommand();
  const runExclusiveCommand = useExclusiveCommand();
  const [pastedText, setPastedText] = useState('');
  const [scenario, setScenario] = useState<Scenario | null>(null);
  const [rejection, setRejection] = useState<UserError | null>(null);
  const allowLeave = useUnsavedChangesGuard(pastedText !== '');

  async function previewText(readText: () => Promise<string | undefined>): Promise<void> {
    setRejection(null);
    try {
      const text = await readText();
      if (text !== undefined) setScenario(parseScenarioFile(text));
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      setRejection(error);
    }
  }

  async function importScenario(importedScenario: Scenario): Promise<void> {
    const scenarioId = await scenarioStore.addScenario(importedScenario);
    allowLeave();
    router.replace(getScenarioHref(scenarioId));
  }

  if (scenario) {
    return (
      <Screen
        title="Import scenario"
        onBack={() => setScenario(null)}
        footer={
          <Button
            label="Add scenario"
            variant="primary"
            grow
            onPress={() => runExclusiveCommand(() => importScenario(scenario))}
          />
        }
      >
        <Column>
          <Text variant="heading" headingLevel={2}>
            {scenario.name}
          </Text>
          <PlayerDisplay scenario={scenario} playback={null} />
        </Column>
      </Screen>
    );
  }
  const readFile = async (): Promise<string | undefined> =>
    (await files.openTextFile(MAX_DOCUMENT_BYTE_COUNT))?.text;
  return (
    <Screen
      title="Import scenario"
      backHref={SCENARIOS_HREF}
      footer={
        <Button
          label="Preview"
          variant="primary"
          grow
          disabled={pastedText === ''}
          onPress={() => runCommand(() => previewText(async () => pastedText))}
        />
      }
    >
      {rejection && <Banner tone="danger" title={rejection.message} detail={rejection.detail} />}
      <Panel padded>
        <Button
          label="Open a file"
          icon={FolderOpen}
          onPress={() => runCommand(() => previewText(readFile))}
        />
        <TextField
          label="Or paste a scenario"
          kind="code"
          multiline
          numberOfLines={8}
          value={pastedText}
          onChangeText={setPastedText}
        />
      </Panel>
    </Screen>
  );
}
