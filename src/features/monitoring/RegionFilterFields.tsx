import Layers from 'lucide-react-native/icons/layers';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { uuidSchema } from '../../core/beacon/fields';
import { formatPair, getUuidPrefix } from '../../core/beacon/identity';
import type { RegionInput } from '../../core/library/model';
import { Column, ErrorText, FormTextField, Text } from '../../ui';
import { formatInOtherBase } from '../beacons/beaconForm';
import { FieldPair } from '../scenarios/FieldPair';
import { useServices } from '../shell/useServices';
import { PickerButton } from './PickerButton';
import type { RegionFormValues } from './regionForm';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface Props {
  readonly form: UseFormReturn<RegionFormValues, unknown, RegionInput>;
  /** An error of the three fields together. */
  readonly error: string | undefined;
  readonly onSubmit: () => void;
}

export const RegionFilterFields = observer(function RegionFilterFields({
  form,
  error,
  onSubmit,
}: Props) {
  const { library } = useServices();
  const { control, setValue } = form;
  const values = useWatch({ control });
  const { data: uuid } = uuidSchema.safeParse(values.proximityUuid);
  // An import can give several groups one UUID.
  const groups = library.groups.filter(({ proximityUuid }) => proximityUuid === uuid);

  const renderIdentifierField = (name: 'major' | 'minor', label: string): ReactNode => (
    <FormTextField
      control={control}
      name={name}
      label={label}
      kind="integer"
      placeholder="Any"
      suffix={formatInOtherBase(values[name] ?? '')}
      onSubmit={onSubmit}
    />
  );

  return (
    <>
      <Column gap="md">
        <FormTextField
          control={control}
          name="proximityUuid"
          label="UUID"
          kind="code"
          hint={
            groups[0]
              ? `The UUID of “${groups[0].name}”`
              : 'The proximity UUID of the beacons to monitor'
          }
          onSubmit={onSubmit}
        />
        <PickerButton
          label="Choose a group"
          icon={Layers}
          items={library.groups}
          describeItem={(group) => ({
            title: group.name,
            subtitle: `${getUuidPrefix(group.proximityUuid)}…`,
          })}
          onSelect={(group) => setValue('proximityUuid', group.proximityUuid, USER_EDIT)}
        />
      </Column>
      <Column gap="md">
        <Column gap="xs">
          <FieldPair>
            {renderIdentifierField('major', 'Major')}
            {renderIdentifierField('minor', 'Minor')}
          </FieldPair>
          <Text variant="caption" color="textSecondary">
            Both are optional. An empty field matches any value.
          </Text>
          {error !== undefined && <ErrorText>{error}</ErrorText>}
        </Column>
        <PickerButton
          label="Choose a beacon"
          icon={RadioTower}
          items={groups.flatMap((group) => library.getBeacons(group.id))}
          describeItem={(beacon) => ({ title: beacon.label, subtitle: formatPair(beacon) })}
          onSelect={(beacon) => {
            setValue('major', String(beacon.major), USER_EDIT);
            setValue('minor', String(beacon.minor), USER_EDIT);
          }}
        />
      </Column>
    </>
  );
});
