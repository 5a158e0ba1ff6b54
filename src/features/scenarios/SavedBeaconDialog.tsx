import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { formatLabeledPair } from '../../core/beacon/identity';
import type { StepBeacon } from '../../core/scenario/model';
import { createStepBeacon } from '../../core/scenario/templates';
import { Button, Dialog, ListRow, Text, TextField } from '../../ui';
import { useServices } from '../shell/useServices';

interface Props {
  readonly onChoose: (beacon: StepBeacon) => void;
  readonly onClose: () => void;
}

export const SavedBeaconDialog = observer(function SavedBeaconDialog({
  onChoose,
  onClose,
}: Props): ReactNode {
  const { library } = useServices();
  const [query, setQuery] = useState('');
  const normalizedQuery = query.trim().toLowerCase();
  const matches = library.groups.flatMap((group) =>
    library
      .getBeacons(group.id)
      .map((beacon) => ({ group, beacon, title: formatLabeledPair(beacon.label, beacon) }))
      .filter(({ title }) => `${title} ${group.name}`.toLowerCase().includes(normalizedQuery)),
  );
  return (
    <Dialog
      title="Choose a saved beacon"
      onClose={onClose}
      actions={<Button label="Cancel" onPress={onClose} />}
      searchField={<TextField label="Search" value={query} onChangeText={setQuery} />}
      list={{
        items: matches,
        getKey: ({ beacon }) => beacon.id,
        renderItem: ({ group, beacon, title }) => (
          <ListRow
            title={title}
            subtitle={group.name}
            onPress={() => onChoose(createStepBeacon(group, beacon))}
          />
        ),
      }}
    >
      {matches.length === 0 && (
        <Text role="status" color="textSecondary">
          {normalizedQuery
            ? 'No beacon matches. Try fewer letters.'
            : 'No beacons are saved yet. Cancel, and type the values in.'}
        </Text>
      )}
    </Dialog>
  );
});
