import { getStringAsync } from 'expo-clipboard';
import { router, useFocusEffect } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useCallback, useState, type ReactNode } from 'react';

import { describeError, UserError } from '../../core/common/errors';
import { formatCount } from '../../core/common/text';
import { parseExportFile, type ExportedGroup } from '../../core/transfer/exportFile';
import { MAX_DOCUMENT_BYTE_COUNT } from '../../core/transfer/jsonDocument';
import {
  Banner,
  Button,
  Column,
  interceptPaste,
  Row,
  Screen,
  Text,
  TEXT_STYLES,
  TextField,
  useUnsavedChangesGuard,
} from '../../ui';
import { useServices } from '../shell/useServices';
import { ImportPreview } from './ImportPreview';

/** Longer text skips the field and goes straight to the preview. */
const MAX_EDITABLE_LENGTH = 50_000;
const TEXT_AREA_STYLE = [TEXT_STYLES.monoCaption, { minHeight: 200, maxHeight: 320 }];

async function readClipboard(): Promise<string> {
  try {
    return await getStringAsync();
  } catch (cause) {
    const detail = 'Paste into the text field instead.';
    throw new UserError('Could not read the clipboard', { detail, cause });
  }
}

export function ImportScreen(): ReactNode {
  const { files, libraryEditor, notices } = useServices();
  const [text, setText] = useState('');
  const [groups, setGroups] = useState<readonly ExportedGroup[] | null>(null);
  const [error, setError] = useState<UserError | null>(null);
  const allowLeave = useUnsavedChangesGuard(text.trim() !== '');

  const previewExport = useCallback(async (source: string | Promise<string | undefined>) => {
    setError(null);
    try {
      const exportText = await source;
      if (exportText !== undefined) setGroups(parseExportFile(exportText));
    } catch (cause) {
      const detail = describeError(cause);
      setError(
        cause instanceof UserError ? cause : new UserError('Could not read the file', { detail }),
      );
    }
  }, []);

  useFocusEffect(
    useCallback(
      () => interceptPaste(MAX_EDITABLE_LENGTH, (pastedText) => void previewExport(pastedText)),
      [previewExport],
    ),
  );

  function changeText(nextText: string): void {
    if (nextText.length > MAX_EDITABLE_LENGTH) void previewExport(nextText);
    else setText(nextText);
  }

  function openFile(): void {
    void previewExport(files.openTextFile(MAX_DOCUMENT_BYTE_COUNT).then((file) => file?.text));
  }

  async function importGroups(exportedGroups: readonly ExportedGroup[]): Promise<void> {
    await libraryEditor.importGroups(exportedGroups);
    notices.showInfo(`Imported ${formatCount(exportedGroups.length, 'group')}`);
    allowLeave();
    router.dismissTo('/beacons');
  }

  if (groups) {
    return (
      <ImportPreview
        groups={groups}
        onBack={() => setGroups(null)}
        onImport={() => importGroups(groups)}
      />
    );
  }
  return (
    <Screen
      title="Import"
      backHref="/beacons"
      footer={
        <Button
          label="Preview"
          variant="primary"
          disabled={text.trim() === ''}
          onPress={() => void previewExport(text)}
          grow
        />
      }
    >
      <Column gap="lg">
        {error ? (
          <Banner tone="danger" title={error.message} detail={error.detail} />
        ) : (
          <Text color="textSecondary">
            Add groups that you or a teammate exported. You see what the export holds before
            anything changes.
          </Text>
        )}
        <Row wrap>
          <Button label="Open file" icon={FolderOpen} onPress={openFile} grow />
          <Button
            label="Paste"
            icon={ClipboardPaste}
            onPress={() => void previewExport(readClipboard())}
            grow
          />
        </Row>
        <TextField
          label="Export text"
          kind="code"
          multiline
          placeholder={'{"format":"beacon-groups", …}'}
          value={text}
          onChangeText={changeText}
          style={TEXT_AREA_STYLE}
        />
      </Column>
    </Screen>
  );
}
