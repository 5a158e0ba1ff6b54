import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { formatCount } from '../../core/common/text';
import type { Library } from '../../core/library/Library';
import { describeMajorMinor } from '../../core/monitoring/regionFilter';
import {
  Badge,
  Banner,
  Button,
  ListRow,
  Row,
  Screen,
  SectionLabel,
  Text,
  VirtualList,
} from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { useExportGroups } from '../transfer/useExportGroups';
import { describeRegion } from './describeRow';

interface RemovedItem {
  readonly key: string;
  readonly title: string;
  readonly subtitle: string;
  readonly hasUnsentChanges: boolean;
}

function listRemovedItems(library: Library): RemovedItem[] {
  const groupItems = library.groups.map((group) => ({
    key: `group/${group.id}`,
    title: group.name,
    subtitle: formatCount(library.getBeaconCount(group.id), 'beacon'),
    hasUnsentChanges: group.dirty || library.getBeacons(group.id).some(({ dirty }) => dirty),
  }));
  const regionItems = library.regions.map((region) => ({
    key: `region/${region.id}`,
    title: describeRegion(region),
    subtitle: describeMajorMinor(region),
    hasUnsentChanges: region.dirty,
  }));
  return [...groupItems, ...regionItems];
}

function renderItem({ title, subtitle, hasUnsentChanges }: RemovedItem): ReactNode {
  const badge = hasUnsentChanges && <Badge label="Unsent changes" icon={CloudOff} tone="warning" />;
  return <ListRow title={title} subtitle={subtitle} badges={badge} />;
}

export const ReplaceReviewStep = observer(function ReplaceReviewStep({
  onBack,
}: {
  readonly onBack: () => void;
}): ReactNode {
  const { account, library, replica } = useServices();
  const runCommand = useCommand();
  const exportGroups = useExportGroups();
  const { unsentCount } = replica.outbox;

  const header = (
    <>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unsentCount, 'unsent change')} will be lost`}
        />
      )}
      <Text color="textSecondary">
        If the other account no longer exists, this may be the only copy. An export holds the groups
        and their beacons, but not the regions.
      </Text>
      {library.groups.length > 0 && (
        <Row>
          <Button
            label="Export groups"
            icon={Share}
            onPress={() => exportGroups(library.groups, 'beacon-groups')}
          />
        </Row>
      )}
      {library.rowCount > 0 && <SectionLabel>To be removed from this device</SectionLabel>}
    </>
  );
  return (
    <Screen
      title="Replace data"
      onBack={onBack}
      scroll={false}
      footer={
        <Button
          label="Remove and sign in"
          variant="destructive"
          onPress={() => runCommand(() => account.transferLibrary('replace'))}
          grow
        />
      }
    >
      <VirtualList
        items={listRemovedItems(library)}
        getKey={({ key }) => key}
        renderItem={renderItem}
        header={header}
      />
    </Screen>
  );
});
