import {useController} from 'react-hook-form';
import {Chip} from '../components/Chip';
import {ChipRow} from '../components/ChipRow';
import {FormField} from '../components/FormField';

interface Props<Value> {
  /** A field of the enclosing FormProvider. */
  name: string;
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
}

export function ChoiceField<Value extends string>({
  name,
  label,
  options,
  getOptionLabel,
}: Props<Value>) {
  const {field} = useController({name});
  return (
    <FormField label={label}>
      <ChipRow role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={option === field.value}
            onPress={() => field.onChange(option)}
          />
        ))}
      </ChipRow>
    </FormField>
  );
}
