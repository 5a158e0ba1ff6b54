import { getStringAsync } from 'expo-clipboard';
import { useFocusEffect, type Href } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useCallback, useState, type ReactNode } from 'react';

import { UserError, wrapError } from '../../core/common/errors';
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

export interface PreviewControls {
  /** Returns to the text field. */
  readonly onBack: () => void;
  /** Call it after the import, before navigating, so that the user is not asked about the text. */
  readonly allowLeave: () => void;
}

interface Props<Content> {
  readonly title: string;
  readonly backHref: Href;
  readonly introduction: string;
  readonly fieldLabel: string;
  readonly placeholder: string;
  /** Throws a `UserError` for text that it rejects. */
  readonly parseText: (text: string) => Content;
  readonly renderPreview: (content: Content, controls: PreviewControls) => ReactNode;
}

/** Takes a JSON document from a file, the clipboard or a text field, and shows its preview. */
export function DocumentImportScreen<Content extends object>(props: Props<Content>): ReactNode {
  const { title, backHref, introduction, fieldLabel, placeholder, parseText, renderPreview } =
    props;
  const { files } = useServices();
  const [text, setText] = useState('');
  const [content, setContent] = useState<Content | null>(null);
  const [error, setError] = useState<UserError | null>(null);
  const allowLeave = useUnsavedChangesGuard(text.trim() !== '');

  const previewText = useCallback(
    async (source: string | Promise<string | undefined>) => {
      setError(null);
      try {
        const sourceText = await source;
        if (sourceText !== undefined) setContent(parseText(sourceText));
      } catch (cause) {
        setError(wrapError('Could not read the file', cause));
      }
    },
    [parseText],
  );

  useFocusEffect(
    useCallback(
      () => interceptPaste(MAX_EDITABLE_LENGTH, (pastedText) => void previewText(pastedText)),
      [previewText],
    ),
  );

  function changeText(nextText: string): void {
    if (nextText.length > MAX_EDITABLE_LENGTH) void previewText(nextText);
    else setText(nextText);
  }

  function openFile(): void {
    void previewText(files.openTextFile(MAX_DOCUMENT_BYTE_COUNT).then((file) => file?.text));
  }

  if (content) return renderPreview(content, { onBack: () => setContent(null), allowLeave });
  return (
    <Screen
      // Remounting closes the keyboard and scrolls to the error.
      key={error ? 'error' : 'input'}
      title={title}
      backHref={backHref}
      footer={
        <Button
          label="Preview"
          variant="primary"
          disabled={text.trim() === ''}
          onPress={() => void previewText(text)}
          grow
        />
      }
    >
      <Column gap="lg">
        {error ? (
          <Banner tone="danger" title={error.message} detail={error.detail} />
        ) : (
          <Text color="textSecondary">{introduction}</Text>
        )}
        <Row wrap>
          <Button label="Open file" icon={FolderOpen} onPress={openFile} grow />
          <Button
            label="Paste"
            icon={ClipboardPaste}
            onPress={() => void previewText(readClipboard())}
            grow
          />
        </Row>
        <TextField
          label={fieldLabel}
          kind="code"
          multiline
          placeholder={placeholder}
          value={text}
          onChangeText={changeText}
          style={TEXT_AREA_STYLE}
        />
      </Column>
    </Screen>
  );
}
