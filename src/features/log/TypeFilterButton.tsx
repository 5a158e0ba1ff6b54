import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';

import { formatCount, formatInteger } from '../../core/common/text';
import { LOG_EVENT_TYPES, type LogEvent, type LogEventType } from '../../core/log/LogEvent';
import { Button, Checkbox, Dialog, Panel, Text, useIsCompact } from '../../ui';
import { formatEventType } from './eventTypes';

interface Props {
  readonly events: readonly LogEvent[];
  /** Empty means all types. */
  readonly selectedTypes: readonly LogEventType[];
  readonly onChange: (selectedTypes: readonly LogEventType[]) => void;
}

export function TypeFilterButton({ events, selectedTypes, onChange }: Props): ReactNode {
  const isCompact = useIsCompact();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  function renderCheckbox(type: LogEventType): ReactNode {
    const eventCount = events.filter((event) => event.type === type).length;
    const otherTypes = selectedTypes.filter((selectedType) => selectedType !== type);
    return (
      <Checkbox
        key={type}
        label={formatEventType(type, isCompact)}
        accessibilityLabel={`${type}, ${formatCount(eventCount, 'event')}`}
        trailing={
          !isCompact && (
            <Text variant="monoCaption" color="textSecondary">
              {formatInteger(eventCount)}
            </Text>
          )
        }
        value={selectedTypes.includes(type)}
        onValueChange={(isSelected) => onChange(isSelected ? [...otherTypes, type] : otherTypes)}
      />
    );
  }

  return (
    <>
      <Button
        label={
          selectedTypes.length === 0
            ? 'Filter'
            : `Filter: ${formatCount(selectedTypes.length, 'type')}`
        }
        icon={ListFilter}
        onPress={() => setIsOpen(true)}
        grow
      />
      {isOpen && (
        <Dialog
          title="Filter by type"
          onClose={closeDialog}
          actions={
            <>
              <Button label="Show all" onPress={() => onChange([])} />
              <Button label="Done" variant="primary" onPress={closeDialog} />
            </>
          }
        >
          <Panel>{LOG_EVENT_TYPES.map(renderCheckbox)}</Panel>
        </Dialog>
      )}
    </>
  );
}
