import { router, usePathname } from 'expo-router';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { formatCount } from '../../core/common/text';
import {
  Button,
  EmptyState,
  ListRow,
  Panel,
  Row,
  Screen,
  SectionLabel,
  useIsWide,
  VirtualList,
} from '../../ui';
import { useServices } from '../shell/useServices';
import { useExportGroups } from '../transfer/useExportGroups';
import { GroupRow } from './GroupRow';

export const GroupListScreen = observer(function GroupListScreen(): ReactNode {
  const { groups } = useServices().library;
  const exportGroups = useExportGroups();
  const pathname = usePathname();
  const isWide = useIsWide();
  const hasGroups = groups.length > 0;
  const isOpen = (href: string): boolean => isWide && pathname.startsWith(href);

  function openDetail(href: string): void {
    // Beside the list, one detail replaces another instead of being pushed onto the stack.
    if (isOpen('/beacons/')) router.dismissTo(href);
    else router.navigate(href);
  }

  const scenariosPanel = (
    <Panel>
      <ListRow
        icon={Route}
        title="Scenarios"
        subtitle="Play beacons in a timed sequence"
        selected={isOpen('/beacons/scenarios')}
        onPress={() => openDetail('/beacons/scenarios')}
      />
    </Panel>
  );

  return (
    <Screen
      title="Beacons"
      scroll={false}
      actions={
        hasGroups && (
          <Button
            label="Export all"
            icon={Share}
            variant="plain"
            onPress={() => exportGroups(groups, 'beacon-groups')}
          />
        )
      }
    >
      <VirtualList
        items={groups}
        getKey={(group) => group.id}
        header={
          <>
            <Row wrap>
              <Button
                label="New group"
                icon={Plus}
                variant={hasGroups && !isOpen('/beacons/') ? 'primary' : 'secondary'}
                onPress={() => openDetail('/beacons/new')}
                grow
              />
              <Button
                label="Import"
                icon={Import}
                onPress={() => openDetail('/beacons/import')}
                grow
              />
            </Row>
            {scenariosPanel}
            {hasGroups && <SectionLabel>{formatCount(groups.length, 'group')}</SectionLabel>}
          </>
        }
        renderItem={(group) => (
          <GroupRow
            group={group}
            selected={isOpen(`/beacons/${group.id}`)}
            onPress={() => openDetail(`/beacons/${group.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon={RadioTower}
            title="No beacon groups yet"
            description="A group holds the beacons that share one proximity UUID, such as all those of one venue."
          >
            <Button
              label="Create a group"
              variant="primary"
              onPress={() => openDetail('/beacons/new')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
});
