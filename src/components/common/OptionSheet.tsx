import type { ReactElement } from 'react';
import { ListGroup, ListRow } from './List';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: (Option<Value> & { subtitle?: string })[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  onClose(): void;
}

/** Picks one of a few options, then closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const selectValue = (nextValue: Value): void => {
    onClose();
    onChange(nextValue);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.subtitle}
            selection={{ role: 'radio', isSelected: option.value === value }}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
