import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';

import { formatCount, formatInteger } from '../../core/common/text';
import { LOG_EVENT_TYPES, type LogEvent, type LogEventType } from '../../core/log/LogEvent';
import { Button, Chip, Dialog, Row } from '../../ui';
import { EVENT_TYPE_STYLES } from './eventTypes';

interface Props {
  readonly events: readonly LogEvent[];
  /** Empty means all types. */
  readonly selectedTypes: readonly LogEventType[];
  readonly onChange: (selectedTypes: readonly LogEventType[]) => void;
}

export function TypeFilterButton({ events, selectedTypes, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  function renderChip(type: LogEventType): ReactNode {
    const isSelected = selectedTypes.includes(type);
    const eventCount = events.filter((event) => event.type === type).length;
    const otherTypes = selectedTypes.filter((selectedType) => selectedType !== type);
    return (
      <Chip
        key={type}
        label={`${type} (${formatInteger(eventCount)})`}
        icon={EVENT_TYPE_STYLES[type].icon}
        selected={isSelected}
        onPress={() => onChange(isSelected ? otherTypes : [...otherTypes, type])}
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
          <Row wrap>{LOG_EVENT_TYPES.map(renderChip)}</Row>
        </Dialog>
      )}
    </>
  );
}
