import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { formatPair } from '../../core/beacon/identity';
import { formatCount } from '../../core/common/text';
import type { BeaconGroup } from '../../core/library/model';
import {
  Banner,
  Button,
  EmptyState,
  Panel,
  Row,
  Screen,
  Section,
  SectionLabel,
  SPACE,
  useConfirm,
  UuidText,
  VirtualList,
} from '../../ui';
import { BeaconRow } from '../beacons/BeaconRow';
import { ScenarioTemplateList } from '../scenarios/ScenarioTemplateList';
import { MissingItemScreen } from '../shell/MissingItemScreen';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { useExportGroups } from '../transfer/useExportGroups';

const GroupDetail = observer(function GroupDetail({
  group,
}: {
  readonly group: BeaconGroup;
}): ReactNode {
  const { broadcastCommands, library } = useServices();
  const runCommand = useCommand();
  const confirm = useConfirm();
  const exportGroups = useExportGroups();
  const beacons = library.getBeacons(group.id);
  const duplicatePairs = library.findDuplicatePairs(group.id);
  const countText = formatCount(beacons.length, 'beacon');

  async function deleteGroup(): Promise<void> {
    const isLive = broadcastCommands.liveBeacon?.groupId === group.id;
    const isConfirmed = await confirm({
      title: `Delete “${group.name}”?`,
      message: `${isLive ? 'Its broadcast stops first. ' : ''}The group has ${countText}, and deleting it cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    // The screen closes first, so that it does not turn into "Not found" while it slides away.
    router.dismissTo('/beacons');
    await broadcastCommands.stopAndDeleteGroup(group.id);
  }

  const header = (
    <>
      <Panel padded style={{ paddingVertical: SPACE.sm }}>
        <UuidText uuid={group.proximityUuid} />
      </Panel>
      <Row wrap>
        <Button
          label="Add beacon"
          icon={Plus}
          variant={beacons.length === 0 ? 'primary' : 'secondary'}
          onPress={() => router.navigate(`/beacons/${group.id}/new`)}
          grow
        />
        <Button
          label="Export"
          icon={Share}
          onPress={() => exportGroups([group], group.name)}
          grow
        />
      </Row>
      {duplicatePairs.size > 0 && (
        <Banner
          tone="warning"
          title="Some beacons share a major and minor"
          detail="They were added on different devices. Change or delete one of each pair before you export."
        />
      )}
      {beacons.length > 0 && <SectionLabel>{countText}</SectionLabel>}
    </>
  );

  return (
    <Screen
      title={group.name}
      shortTitle="Group"
      backHref="/beacons"
      scroll={false}
      actions={
        <Button
          label="Edit"
          accessibilityLabel="Edit group"
          icon={Pencil}
          variant="plain"
          onPress={() => router.navigate(`/beacons/${group.id}/edit`)}
        />
      }
    >
      <VirtualList
        items={beacons}
        getKey={(beacon) => beacon.id}
        header={header}
        renderItem={(beacon) => (
          <BeaconRow beacon={beacon} isDuplicate={duplicatePairs.has(formatPair(beacon))} />
        )}
        empty={
          <EmptyState
            icon={Radio}
            title="No beacons in this group yet"
            description="Add one with the major and minor that your app expects, then turn on its Broadcast switch."
          />
        }
        footer={
          <>
            {beacons.length > 0 && (
              <Section title="Make a scenario">
                <ScenarioTemplateList groupId={group.id} />
              </Section>
            )}
            <Button
              label="Delete group"
              icon={Trash}
              variant="danger"
              onPress={() => runCommand(deleteGroup)}
            />
          </>
        }
      />
    </Screen>
  );
});

export const GroupDetailScreen = observer(function GroupDetailScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const group = useServices().library.getGroup(groupId);
  return group ? (
    <GroupDetail key={groupId} group={group} />
  ) : (
    <MissingItemScreen noun="group" listHref="/beacons" />
  );
});
