import {useController, useFormContext} from 'react-hook-form';
import {useServices} from '../../../services/ServicesProvider';
import type {DateFieldProps} from '../../../services/types';
import type {EventValues} from '../form/eventValues';

interface Props extends Omit<DateFieldProps, 'value' | 'onChange' | 'error' | 'ref'> {
  name: 'recurrence.until' | 'regOpensAt' | 'regClosesAt';
}

/** A DateField of the event form that validates as soon as it changes. */
export function FormDateField({name, ...dateFieldProps}: Props) {
  const {DateField} = useServices();
  const {control, trigger} = useFormContext<EventValues>();
  const {field, fieldState} = useController({control, name});

  function changeValue(value: string) {
    field.onChange(value);
    void trigger(name);
  }

  return (
    <DateField
      {...dateFieldProps}
      ref={field.ref}
      value={field.value}
      onChange={changeValue}
      error={fieldState.error?.message}
    />
  );
}
