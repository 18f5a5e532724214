import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProfile } from '@/calculators/profile-form';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { TextField } from '@/components/TextField';
import { parseFrameFocalLength } from '@/helpers/sky/lens';

import { changeLens, useLens } from './useLens';

interface LensFormProps {
  onDone: () => void;
}

/** Applies each valid change at once, so closing the sheet loses nothing. */
export const LensForm = ({ onDone }: LensFormProps) => {
  const { t } = useTranslation();
  const { focalLengthMm, profiles, profile } = useLens();
  const [text, setText] = useState(String(focalLengthMm));
  const [error, setError] = useState<string>();

  const changeText = (nextText: string) => {
    const result = parseFrameFocalLength(nextText);
    setText(nextText);
    setError(undefined);
    if (result.ok) changeLens({ focalLengthMm: result.value });
  };
  const submitForm = () => {
    const result = parseFrameFocalLength(text);
    if (result.ok) onDone();
    else setError(result.error);
  };

  return (
    <>
      <TextField
        label={t('sky.lens.focalLength')}
        unit={t('sky.lens.unit')}
        keyboardType="decimal-pad"
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitForm}
      />
      <AppText variant="label" className="ml-1">
        {t('sky.lens.camera')}
      </AppText>
      {!profile && (
        <AppText color="muted" className="-mt-1.5 ml-1">
          {t('sky.lens.noProfile')}
        </AppText>
      )}
      {profiles.map((option) => (
        <ListRow
          key={option.id}
          icon="camera"
          title={option.name}
          subtitle={describeProfile(option)}
          isSelected={option === profile}
          trailingIcon={option === profile ? 'check' : null}
          onPress={() => changeLens({ cameraProfileId: option.id })}
        />
      ))}
      <Button label={t('sky.lens.apply')} onPress={submitForm} />
    </>
  );
};
