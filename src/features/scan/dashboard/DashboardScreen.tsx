import type { FlashListRef } from '@shopify/flash-list';
import { useGlobalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactNode } from 'react';

import { getBeaconKey } from '../../../core/beacon/identity';
import {
  listDashboardItems,
  type DashboardItem,
  type SectionName,
  type SortOrder,
} from '../../../core/scan/listDashboardItems';
import { PanelRow, Panel, Screen, Text, VirtualList } from '../../../ui';
import { useServices } from '../../shell/useServices';
import { parseBeaconParams } from '../beaconRoute';
import { HelpButton } from '../help/HelpButton';
import { ScanButton } from '../ScanButton';
import { TargetsRow } from '../targets/TargetsRow';
import { EmptyDashboard } from './EmptyDashboard';
import { ListControls } from './ListControls';
import { OtherFormatRow } from './OtherFormatRow';
import { ReadingRow } from './ReadingRow';
import { RecordButton, RecordingRow } from './RecordingControls';
import { ScanSummary } from './ScanSummary';
import { SectionHeading } from './SectionHeading';

/** From this many rows, the list no longer fits a phone's screen. */
const MIN_SEARCHABLE_ROW_COUNT = 8;

export const DashboardScreen = observer(function DashboardScreen(): ReactNode {
  const { scanner, savedBeacons, scanRecorder } = useServices();
  const { session } = scanner;
  const listRef = useRef<FlashListRef<DashboardItem>>(null);
  const [searchText, setSearchText] = useState('');
  const [sortOrder, setSortOrder] = useState<SortOrder>('identity');
  const selectedBeacon = parseBeaconParams(useGlobalSearchParams());
  const selectedKey = selectedBeacon && getBeaconKey(selectedBeacon);

  const items = session ? listDashboardItems({ session, savedBeacons, searchText, sortOrder }) : [];
  const beaconCount = session?.beaconCount ?? 0;
  const rowCount = beaconCount + (session?.otherKeys.length ?? 0);
  const isLongList = rowCount >= MIN_SEARCHABLE_ROW_COUNT;

  function scrollToSection(name: SectionName): void {
    const index = items.findIndex((item) => item.key === name);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, animated: false });
  }

  function renderItem(item: DashboardItem): ReactNode {
    if (!session) return null;
    if (item.kind === 'heading') return <SectionHeading name={item.key} rowCount={item.rowCount} />;
    return (
      <PanelRow isFirst={item.isFirst} isLast={item.isLast}>
        {item.kind === 'beacon' ? (
          <ReadingRow
            session={session}
            beacon={item.beacon}
            isSelected={item.key === selectedKey}
          />
        ) : (
          <OtherFormatRow session={session} readingKey={item.key} />
        )}
      </PanelRow>
    );
  }

  return (
    <Screen
      title="Scan"
      scroll={false}
      actions={
        <>
          <RecordButton />
          <ScanButton />
        </>
      }
    >
      <VirtualList
        ref={listRef}
        panel={false}
        items={items}
        getKey={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          session?.reportScroll(contentOffset.y, layoutMeasurement.height)
        }
        header={
          <>
            <Panel>
              <TargetsRow />
              {scanRecorder.phase !== 'empty' && <RecordingRow />}
            </Panel>
            <ScanSummary onSelectSection={isLongList ? scrollToSection : undefined} />
            {beaconCount === 0 && <EmptyDashboard />}
            {(isLongList || searchText !== '' || sortOrder !== 'identity') && (
              <ListControls
                searchText={searchText}
                sortOrder={sortOrder}
                onSearchTextChange={setSearchText}
                onSortOrderChange={setSortOrder}
              />
            )}
            {rowCount > 0 && items.length === 0 && (
              <Text role="status" color="textSecondary">
                Nothing matches “{searchText.trim()}”.
              </Text>
            )}
          </>
        }
        footer={session && <HelpButton />}
      />
    </Screen>
  );
});
