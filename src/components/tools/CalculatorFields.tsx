import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldErrors } from '@/calculators/calculator';
import { FIELDS } from '@/calculators/fields';
import type { CalculatorInputs, FieldId, FieldTexts } from '@/types/calculator';
import type { Settings } from '@/types/settings';

import { CalculatorField } from './CalculatorField';

interface CalculatorFieldsProps {
  fieldIds: FieldId[];
  inputs: CalculatorInputs;
  errors: FieldErrors;
  cocMode: Settings['cocMode'];
  /** True if a camera profile fills the sensor fields. */
  hasProfile: boolean;
  onChange: (changes: FieldTexts) => void;
  onFinishEditing: () => void;
}

/** A field with chips takes a row; two fields without share one. */
export const CalculatorFields = ({
  fieldIds,
  inputs: { texts, units, defaultCocText },
  errors,
  cocMode,
  hasProfile,
  onChange,
  onFinishEditing,
}: CalculatorFieldsProps) => {
  const { t } = useTranslation();
  const cocSource = texts.cocMm === defaultCocText ? cocMode : 'custom';
  const defaultTexts: FieldTexts = { cocMm: defaultCocText };
  const hints: FieldTexts = {
    cocMm: t(`calculators.cocSources.${cocSource}`),
    pixelPitchUm: hasProfile ? undefined : t('calculators.pitchHint'),
  };

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {fieldIds.map((fieldId) => {
        const field = FIELDS[units][fieldId];
        return (
          <View
            key={fieldId}
            className={field.presets.length > 0 ? 'w-full' : 'w-2/5 grow'}
          >
            <CalculatorField
              fieldId={fieldId}
              field={field}
              text={texts[fieldId]}
              defaultText={defaultTexts[fieldId]}
              hint={hints[fieldId]}
              error={errors[fieldId]}
              onChange={onChange}
              onFinishEditing={onFinishEditing}
            />
          </View>
        );
      })}
    </View>
  );
};
