import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { SelectField } from '../SelectField';
import { Sheet } from '../Sheet';

interface OptionFieldProps<Value> {
  label: string;
  /** Shown above the options. */
  hint?: string;
  options: Value[];
  value: Value;
  formatOption: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** A `SelectField` with the sheet that lists its options. */
export const OptionField = <Value extends string | number>({
  label,
  hint,
  options,
  value,
  formatOption,
  onChange,
}: OptionFieldProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={formatOption(value)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {hint !== undefined && <AppText color="muted">{hint}</AppText>}
        {options.map((option) => (
          <ListRow
            key={option}
            title={formatOption(option)}
            isSelected={option === value}
            trailingIcon={option === value ? 'check' : null}
            onPress={() => {
              onChange(option);
              setIsOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
};
