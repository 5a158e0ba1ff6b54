import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Info from 'lucide-react-native/icons/info';
import { useMemo, useState, type ReactNode } from 'react';

import { formatLabeledPair } from '../../core/beacon/identity';
import { formatCount, formatInteger } from '../../core/common/text';
import type { ExportedGroup } from '../../core/transfer/exportFile';
import { renameDuplicateGroups } from '../../core/transfer/renameDuplicateGroups';
import {
  Badge,
  Button,
  EmptyState,
  ListRow,
  Screen,
  SectionLabel,
  Text,
  VirtualList,
} from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import type { PreviewControls } from './DocumentImportScreen';

const MAX_LISTED_BEACON_COUNT = 4;

function describeBeacons({ beacons }: ExportedGroup): string {
  if (beacons.length === 0) return 'No beacons';
  const names = beacons
    .slice(0, MAX_LISTED_BEACON_COUNT)
    .map((beacon) => formatLabeledPair(beacon.label, beacon));
  const unlistedCount = beacons.length - names.length;
  return names.join(', ') + (unlistedCount > 0 ? ` and ${formatInteger(unlistedCount)} more` : '');
}

interface Props extends PreviewControls {
  readonly groups: readonly ExportedGroup[];
}

export function ImportPreview({ groups, onBack, allowLeave }: Props): ReactNode {
  const { library, libraryEditor, notices } = useServices();
  const runCommand = useCommand();
  const [isImporting, setIsImporting] = useState(false);
  // Captured when the preview opens: after the import, every group would be its own duplicate.
  const [initialGroups] = useState(library.groups);
  const renamedGroups = useMemo(
    () => renameDuplicateGroups(groups, initialGroups),
    [groups, initialGroups],
  );
  const groupCountText = formatCount(groups.length, 'group');
  const beaconCount = groups.reduce((count, group) => count + group.beacons.length, 0);

  async function importGroups(): Promise<void> {
    await libraryEditor.importGroups(groups);
    notices.showInfo(`Imported ${groupCountText}`);
    allowLeave();
    router.dismissTo('/beacons');
  }

  function startImport(): void {
    setIsImporting(true);
    runCommand(() => importGroups().finally(() => setIsImporting(false)));
  }

  return (
    <Screen
      title="Import preview"
      onBack={onBack}
      scroll={false}
      footer={
        groups.length > 0 && (
          <Button
            label={`Add ${groupCountText}`}
            variant="primary"
            busy={isImporting}
            onPress={startImport}
            grow
          />
        )
      }
    >
      <VirtualList
        items={renamedGroups}
        getKey={(_, index) => `${index}`}
        header={
          <>
            <Text color="textSecondary">
              These are added as new groups. Your own stay as they are.
            </Text>
            <SectionLabel>
              {groupCountText} · {formatCount(beaconCount, 'beacon')}
            </SectionLabel>
          </>
        }
        renderItem={(group, index) => (
          <ListRow
            title={group.name}
            badges={
              group.name !== groups[index]?.name && (
                <Badge label="UUID already in use" icon={Info} />
              )
            }
          >
            <Text variant="monoCaption" color="textSecondary">
              {group.proximityUuid}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describeBeacons(group)}
            </Text>
          </ListRow>
        )}
        empty={
          <EmptyState
            icon={FileQuestionMark}
            tone="neutral"
            title="Nothing to import"
            description="Go back and choose another export."
          />
        }
      />
    </Screen>
  );
}
