import type { ParseResult } from '@/helpers/parsing';
import { rejectWithMessage } from '@/helpers/parsing/result';
import { i18n } from '@/i18n';

import type { Field, Preset } from './field-types';

const describeRange = ({ rangeText, min, max, formatValue }: Field): string =>
  rangeText ??
  i18n.t('calculators.range', { min: formatValue(min), max: formatValue(max) });

/** Parses `text` and checks its range. Every error names the valid range. */
export const readField = (field: Field, text = ''): ParseResult<number> => {
  const result = field.parseText(text);
  if (result.ok && result.value >= field.min && result.value <= field.max) {
    return result;
  }

  const range = describeRange(field);
  const rangeError = i18n.t('calculators.errors.range', { range });
  if (result.ok || text.trim() === '' || result.error === rangeError) {
    return rejectWithMessage(rangeError);
  }
  return rejectWithMessage(
    i18n.t('calculators.errors.causeAndRange', { cause: result.error, range }),
  );
};

/** Returns the preset with the value of `text`, however that is spelt. */
export const findPreset = (field: Field, text: string): Preset | undefined => {
  const result = field.parseText(text);
  if (!result.ok) return undefined;
  return field.presets.find((preset) => {
    const presetResult = field.parseText(preset.text);
    return presetResult.ok && presetResult.value === result.value;
  });
};
