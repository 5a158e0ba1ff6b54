import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';

import { Button, Dialog, ListRow, Row } from '../../ui';

interface Props<Item> {
  /** The text of the button and the title of the dialog. */
  readonly label: string;
  readonly icon: LucideIcon;
  readonly items: readonly Item[];
  readonly describeItem: (item: Item) => { title: string; subtitle: string };
  readonly onSelect: (item: Item) => void;
}

/** A button that opens a list to choose from. It is absent when the list is empty. */
export function PickerButton<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { label, icon, items, describeItem, onSelect } = props;
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  if (items.length === 0) return null;

  return (
    <Row>
      <Button label={label} icon={icon} onPress={() => setIsOpen(true)} />
      <Dialog
        visible={isOpen}
        title={label}
        onClose={closeDialog}
        actions={<Button label="Cancel" onPress={closeDialog} />}
        list={{
          items,
          getKey: ({ id }) => id,
          renderItem: (item) => (
            <ListRow
              {...describeItem(item)}
              onPress={() => {
                closeDialog();
                onSelect(item);
              }}
            />
          ),
        }}
      />
    </Row>
  );
}
