import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Field } from '@/calculators/field-types';
import { findPreset } from '@/calculators/read-field';
import { getUnitSymbol } from '@/helpers/format/quantity';
import type { FieldId, FieldTexts } from '@/types/calculator';

import { TextField } from '../TextField';
import { ChoiceField } from './ChoiceField';
import { PresetChips } from './PresetChips';

const KEYBOARD_TYPES = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  text: 'numbers-and-punctuation',
} as const;

/** Other text carries its own unit, such as "2m" in a field of seconds. */
const BARE_NUMBER = /^[\d\s.,/+−-]*$/;

/** Bounds what a paste stores. Parsers refuse text long before this length. */
const MAX_TEXT_LENGTH = 200;

interface CalculatorFieldProps {
  fieldId: FieldId;
  field: Field;
  text?: string;
  /** Adds a chip that enters this text. */
  defaultText?: string;
  hint?: string;
  error?: string;
  onChange: (changes: FieldTexts) => void;
  onFinishEditing: () => void;
}

export const CalculatorField = memo(function CalculatorField({
  fieldId,
  field,
  text = '',
  defaultText,
  hint,
  error,
  onChange,
  onFinishEditing,
}: CalculatorFieldProps) {
  const { t } = useTranslation();
  const label = t(`calculators.fields.${fieldId}.label`);
  const presets = defaultText
    ? [
        { label: t('calculators.defaultPreset'), text: defaultText },
        ...field.presets,
      ]
    : field.presets;
  const selectedPreset = findPreset({ ...field, presets }, text);

  const selectText = useCallback(
    (presetText: string) => {
      onChange({ [fieldId]: presetText });
      onFinishEditing();
    },
    [fieldId, onChange, onFinishEditing],
  );

  if (field.inputKind === 'choice') {
    return (
      <ChoiceField
        label={label}
        options={presets}
        selectedOption={selectedPreset}
        getLabel={(preset) => preset.label}
        onSelect={(preset) => selectText(preset.text)}
      />
    );
  }

  const chips = presets.length > 0 && (
    <PresetChips
      fieldLabel={label}
      presets={presets}
      selectedPreset={selectedPreset}
      onSelect={selectText}
    />
  );
  return (
    <View className="gap-1.5">
      <TextField
        label={label}
        value={text}
        unit={
          field.unit && BARE_NUMBER.test(text)
            ? getUnitSymbol(field.unit)
            : undefined
        }
        hint={hint}
        error={error}
        keyboardType={KEYBOARD_TYPES[field.inputKind]}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={(nextText) => onChange({ [fieldId]: nextText })}
        onBlur={onFinishEditing}
        accessory={!field.isFullWidth && chips}
      />
      {field.isFullWidth && chips}
    </View>
  );
});
