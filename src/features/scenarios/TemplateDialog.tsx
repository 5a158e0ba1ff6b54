import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { formatCount } from '../../core/common/text';
import { Button, Dialog, ListRow, Text } from '../../ui';
import { useServices } from '../shell/useServices';
import { ScenarioTemplateList } from './ScenarioTemplateList';

/** Asks for a group, unless only one has beacons, and then for a template. */
export const TemplateDialog = observer(function TemplateDialog({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactNode {
  const { library } = useServices();
  const [chosenGroupId, setChosenGroupId] = useState<string | null>(null);
  const groups = library.groups.filter(({ id }) => library.getBeaconCount(id) > 0);
  const group = groups.length === 1 ? groups[0] : groups.find(({ id }) => id === chosenGroupId);
  const dialogProps = { onClose, actions: <Button label="Cancel" onPress={onClose} /> };

  if (group) {
    return (
      <Dialog {...dialogProps} title={`Scenario from “${group.name}”`}>
        <ScenarioTemplateList groupId={group.id} onChoose={onClose} />
      </Dialog>
    );
  }
  if (groups.length === 0) {
    return (
      <Dialog {...dialogProps} title="No group has beacons yet">
        <Text color="textSecondary">
          Add a beacon to a group first, or write the steps yourself in a new scenario.
        </Text>
      </Dialog>
    );
  }
  return (
    <Dialog
      {...dialogProps}
      title="Choose a group"
      list={{
        items: groups,
        getKey: ({ id }) => id,
        renderItem: ({ id, name }) => (
          <ListRow
            title={name}
            subtitle={formatCount(library.getBeaconCount(id), 'beacon')}
            onPress={() => setChosenGroupId(id)}
          />
        ),
      }}
    />
  );
});
