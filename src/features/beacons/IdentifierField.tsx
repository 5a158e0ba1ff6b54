import type { ComponentProps, ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { FormTextField } from '../../ui';
import { formatInOtherBase } from './beaconForm';

/** A major or a minor, with its value in the other base beside it. */
export function IdentifierField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactNode {
  const text = useWatch({ control: props.control, name: props.name });
  return <FormTextField {...props} kind="integer" suffix={formatInOtherBase(text)} />;
}
