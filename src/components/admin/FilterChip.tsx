import { useState, type ReactElement } from 'react';
import { Chip, OptionSheet, type Option } from '../common';

interface FilterChipProps<Value> {
  /** The sheet's title. */
  title: string;
  /** The label of the option that removes the filter. */
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
}

/** Shows the current filter, and opens a sheet of the others. */
export function FilterChip<Value extends string>(props: FilterChipProps<Value>): ReactElement {
  const { title, allLabel, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        trailingIcon="chevron-down"
        label={options.find(option => option.value === value)?.label ?? allLabel}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={title}
          options={[{ value: undefined, label: allLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
