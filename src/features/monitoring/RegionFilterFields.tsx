import Layers from 'lucide-react-native/icons/layers';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { uuidSchema } from '../../core/beacon/fields';
import { formatPair, getUuidPrefix } from '../../core/beacon/identity';
import type { RegionInput } from '../../core/library/model';
import { Column, ErrorText, FieldPair, FormTextField, Text } from '../../ui';
import { IdentifierField } from '../beacons/IdentifierField';
import { AS_USER_EDIT } from '../shell/formOptions';
import { useServices } from '../shell/useServices';
import { PickerButton } from './PickerButton';
import type { RegionFormValues } from './regionForm';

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
}: Props): ReactNode {
  const { library } = useServices();
  const { control, setValue } = form;
  const { data: uuid } = uuidSchema.safeParse(useWatch({ control, name: 'proximityUuid' }));
  // An import can give several groups one UUID.
  const groups = library.groups.filter(({ proximityUuid }) => proximityUuid === uuid);
  const identifierProps = { control, placeholder: 'Any', onSubmit };

  return (
    <>
      <Column gap="md">
        <FormTextField
          control={control}
          name="proximityUuid"
          label="UUID"
          kind="uuid"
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
          onSelect={(group) => setValue('proximityUuid', group.proximityUuid, AS_USER_EDIT)}
        />
      </Column>
      <Column gap="md">
        <Column gap="xs">
          <FieldPair>
            <IdentifierField {...identifierProps} name="major" label="Major" />
            <IdentifierField {...identifierProps} name="minor" label="Minor" />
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
            setValue('major', String(beacon.major), AS_USER_EDIT);
            setValue('minor', String(beacon.minor), AS_USER_EDIT);
          }}
        />
      </Column>
    </>
  );
});
