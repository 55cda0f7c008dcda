import type {ReactNode} from 'react';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {FormField} from '../../../components/FormField';
import {mdiCheck} from '../../../theme/icons.generated';
import {toggleValue} from '../searchFilters';

interface Props<Option> {
  label: string;
  options: readonly Option[];
  getLabel: (option: Option) => string;
  value: readonly Option[];
  onChange: (options: Option[]) => void;
  /** Chips that follow the options. */
  children?: ReactNode;
}

/** A labelled row of chips, any number of which can be selected. */
export function ChipField<Option extends string>({
  label,
  options,
  getLabel,
  value,
  onChange,
  children,
}: Props<Option>) {
  return (
    <FormField label={label}>
      <ChipRow role="group" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option}
            label={getLabel(option)}
            icon={value.includes(option) ? mdiCheck : undefined}
            isSelected={value.includes(option)}
            onPress={() => onChange(toggleValue(value, option))}
          />
        ))}
        {children}
      </ChipRow>
    </FormField>
  );
}
