import { memo, type ReactNode } from 'react';

import type { SortOrder } from '../../../core/scan/listDashboardItems';
import { Column, SegmentedControl, TextField } from '../../../ui';

const SORT_OPTIONS = [
  { value: 'identity', label: 'ID' },
  { value: 'signal', label: 'Signal' },
  { value: 'label', label: 'Label' },
  { value: 'newest', label: 'Newest' },
] as const;

interface Props {
  readonly searchText: string;
  readonly sortOrder: SortOrder;
  readonly onSearchTextChange: (searchText: string) => void;
  readonly onSortOrderChange: (sortOrder: SortOrder) => void;
}

export const ListControls = memo(function ListControls(props: Props): ReactNode {
  return (
    <Column>
      <TextField
        label="Search"
        placeholder="Label, major/minor or UUID"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        value={props.searchText}
        onChangeText={props.onSearchTextChange}
      />
      <SegmentedControl
        label="Sort by"
        options={SORT_OPTIONS}
        value={props.sortOrder}
        onValueChange={props.onSortOrderChange}
      />
    </Column>
  );
});
