import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SortOrder } from '../../../core/scan/listDashboardItems';
import { Button, Dialog, RadioGroup, Row, TextField, useIsCompact } from '../../../ui';

const SORT_OPTIONS = [
  { value: 'identity', label: 'ID', description: 'By UUID, major and minor' },
  { value: 'signal', label: 'Signal', description: 'Strongest first. Rows move as it changes' },
  { value: 'label', label: 'Label', description: 'Your saved beacons first' },
  { value: 'newest', label: 'Newest', description: 'The last one found first' },
] as const;

interface Props {
  readonly searchText: string;
  readonly sortOrder: SortOrder;
  readonly onSearchTextChange: (searchText: string) => void;
  readonly onSortOrderChange: (sortOrder: SortOrder) => void;
}

export const ListControls = memo(function ListControls(props: Props): ReactNode {
  const isCompact = useIsCompact();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  const sortLabel = SORT_OPTIONS.find(({ value }) => value === props.sortOrder)?.label;
  return (
    <Row wrap align="flex-end">
      <View style={isCompact ? styles.fullWidth : styles.fill}>
        <TextField
          label="Search"
          placeholder="Label, 1/7 or UUID"
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          value={props.searchText}
          onChangeText={props.onSearchTextChange}
        />
      </View>
      <Button
        label={`Sort: ${sortLabel}`}
        icon={ArrowUpDown}
        onPress={() => setIsDialogOpen(true)}
        style={styles.sortButton}
      />
      <Dialog
        visible={isDialogOpen}
        title="Sort each section by"
        onClose={closeDialog}
        actions={<Button label="Done" variant="primary" onPress={closeDialog} />}
      >
        <RadioGroup
          label="Sort order"
          options={SORT_OPTIONS}
          value={props.sortOrder}
          onValueChange={props.onSortOrderChange}
        />
      </Dialog>
    </Row>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  // The height of the text field including its border.
  sortButton: { minHeight: 46 },
});
