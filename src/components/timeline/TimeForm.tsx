import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatClockDigits, type TimeFormat } from '@/helpers/format';
import { type DayPeriod, parseClockTime } from '@/helpers/parsing/clock-time';
import { getInstantMs, getLocalDate, getLocalTime } from '@/helpers/timezone';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { TextField } from '../TextField';

const DAY_PERIODS: DayPeriod[] = ['am', 'pm'];

interface TimeFormProps {
  instantMs: number;
  timeFormat: TimeFormat;
  onSubmit: (instantMs: number) => void;
}

/** Sets an exact local time on the date of `instantMs`. */
export const TimeForm = ({
  instantMs,
  timeFormat: { timezone, clockFormat },
  onSubmit,
}: TimeFormProps) => {
  const { t } = useTranslation();
  const initialTime = getLocalTime(instantMs, timezone);
  const [text, setText] = useState(formatClockDigits(initialTime, clockFormat));
  const [period, setPeriod] = useState<DayPeriod>(
    initialTime.hour < 12 ? 'am' : 'pm',
  );
  const [error, setError] = useState<string>();

  const submitTime = () => {
    const result = parseClockTime(text, clockFormat === '12' ? period : null);
    if (!result.ok) {
      setError(result.error);
      return;
    }
    const selectedMs = getInstantMs(
      getLocalDate(instantMs, timezone),
      result.value,
      timezone,
    );
    const { hour, minute } = getLocalTime(selectedMs, timezone);
    if (hour !== result.value.hour || minute !== result.value.minute) {
      setError(t('scrubber.time.skipped'));
      return;
    }
    onSubmit(selectedMs);
  };

  return (
    <>
      <TextField
        label={t('scrubber.time.field')}
        value={text}
        error={error}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitTime}
      />
      {clockFormat === '12' && (
        <View className="flex-row gap-2">
          {DAY_PERIODS.map((option) => (
            <Chip
              key={option}
              isStretched
              label={t(`format.${option}`)}
              isSelected={option === period}
              onPress={() => setPeriod(option)}
            />
          ))}
        </View>
      )}
      <Button label={t('scrubber.time.confirm')} onPress={submitTime} />
    </>
  );
};
