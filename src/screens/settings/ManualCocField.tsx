import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMON_FIELDS } from '@/calculators/fields';
import { readField } from '@/calculators/read-field';
import { TextField } from '@/components/TextField';
import { formatSignificant, getUnitSymbol } from '@/helpers/format/quantity';
import { setCocMm, settingsStore } from '@/stores/settings.store';

const FIELD = COMMON_FIELDS.cocMm;

/**
 * Saves each valid value as it is typed. Invalid text restores the value from
 * before the edit, because typing "15" passes through the valid "1".
 */
export const ManualCocField = () => {
  const { t } = useTranslation();
  const cocMm = settingsStore.useData((settings) => settings.cocMm);
  const [text, setText] = useState(formatSignificant(cocMm));
  const [previousCocMm, setPreviousCocMm] = useState(cocMm);
  const result = readField(FIELD, text);

  const changeText = (nextText: string) => {
    setText(nextText);
    const nextResult = readField(FIELD, nextText);
    void setCocMm(nextResult.ok ? nextResult.value : previousCocMm);
  };

  return (
    <TextField
      label={t('settings.coc.diameter')}
      unit={getUnitSymbol('mm')}
      hint={t('settings.coc.manualHint')}
      error={
        result.ok
          ? undefined
          : t('settings.coc.notSaved', {
              error: result.error,
              diameter: FIELD.formatValue(cocMm),
            })
      }
      keyboardType="decimal-pad"
      returnKeyType="done"
      value={text}
      onChangeText={changeText}
      onBlur={() => setPreviousCocMm(cocMm)}
    />
  );
};
