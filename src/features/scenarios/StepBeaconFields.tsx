import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import {
  formatBeaconValues,
  type StepFormOutput,
  type StepFormValues,
} from '../../core/scenario/forms';
import type { StepBeacon } from '../../core/scenario/model';
import {
  Button,
  Column,
  FieldPair,
  FormTextField,
  Panel,
  Row,
  Section,
  SegmentedControl,
} from '../../ui';
import { IdentifierField } from '../beacons/IdentifierField';
import { AS_USER_EDIT } from '../shell/formOptions';
import { AppearAtButton } from './AppearAtButton';
import { SavedBeaconDialog } from './SavedBeaconDialog';

const POWER_OPTIONS = [
  { value: 'steady', label: 'Steady' },
  { value: 'ramp', label: 'Ramp' },
] as const;

interface Props {
  readonly form: UseFormReturn<StepFormValues, unknown, StepFormOutput>;
  readonly onSubmit: () => void;
}

export function StepBeaconFields({ form: { control, setValue }, onSubmit }: Props): ReactNode {
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const powerMode = useWatch({ control, name: 'powerMode' });
  const fieldProps = { control, onSubmit };

  function fillFields(beacon: StepBeacon): void {
    setIsChooserOpen(false);
    for (const [name, text] of Object.entries(formatBeaconValues(beacon))) {
      setValue(name as keyof StepBeacon, text, AS_USER_EDIT);
    }
  }

  return (
    <>
      <Section title="Beacon">
        <Column gap="lg">
          <Row>
            <Button label="Use a saved beacon" icon={List} onPress={() => setIsChooserOpen(true)} />
          </Row>
          <FormTextField {...fieldProps} name="label" label="Label" />
          <FormTextField {...fieldProps} name="proximityUuid" label="UUID" kind="uuid" />
          <FieldPair>
            <IdentifierField {...fieldProps} name="major" label="Major" />
            <IdentifierField {...fieldProps} name="minor" label="Minor" />
          </FieldPair>
        </Column>
      </Section>
      <Section
        title="Measured power at 1 m"
        note="It changes the receiver’s estimate, not the range. A lower value appears nearer."
      >
        <Panel padded>
          <SegmentedControl
            label="Power over the step"
            options={POWER_OPTIONS}
            value={powerMode}
            onValueChange={(value) => setValue('powerMode', value, AS_USER_EDIT)}
          />
          <FormTextField
            {...fieldProps}
            name="measuredPower"
            label="Measured power"
            kind="signed"
            suffix="dBm"
          />
          <AppearAtButton
            onApply={(power) => setValue('measuredPower', String(power), AS_USER_EDIT)}
          />
          {powerMode === 'ramp' && (
            <>
              <FormTextField
                {...fieldProps}
                name="rampTo"
                label="Ramp to"
                kind="signed"
                suffix="dBm"
                hint="The power moves evenly to this value over the step."
              />
              <AppearAtButton
                accessibilityLabel="Appear at… for the end of the ramp"
                onApply={(power) => setValue('rampTo', String(power), AS_USER_EDIT)}
              />
            </>
          )}
        </Panel>
      </Section>
      {isChooserOpen && (
        <SavedBeaconDialog onChoose={fillFields} onClose={() => setIsChooserOpen(false)} />
      )}
    </>
  );
}
