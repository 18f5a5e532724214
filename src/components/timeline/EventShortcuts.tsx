import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Day } from '@/helpers/almanac';
import { formatTime, type TimeFormat } from '@/helpers/format';

import { Chip } from '../Chip';
import { SectionHeader } from '../SectionHeader';

interface EventShortcutsProps {
  day: Day;
  timeFormat: TimeFormat;
  onSelect: (instantMs: number) => void;
}

export const EventShortcuts = ({
  day,
  timeFormat,
  onSelect,
}: EventShortcutsProps) => {
  const { t } = useTranslation();
  const events = [
    { name: t('scrubber.time.sunrise'), timesMs: day.sun.riseTimesMs },
    { name: t('scrubber.time.solarNoon'), timesMs: day.sun.transitTimesMs },
    { name: t('scrubber.time.sunset'), timesMs: day.sun.setTimesMs },
    { name: t('scrubber.time.moonrise'), timesMs: day.moon.riseTimesMs },
    { name: t('scrubber.time.moonset'), timesMs: day.moon.setTimesMs },
  ]
    .flatMap(({ name, timesMs }) =>
      timesMs.map((instantMs) => ({ name, instantMs })),
    )
    .sort((first, second) => first.instantMs - second.instantMs);

  return (
    <>
      <SectionHeader title={t('scrubber.time.shortcuts')} />
      <View className="flex-row flex-wrap gap-2">
        {events.map(({ name, instantMs }) => (
          <Chip
            key={instantMs}
            label={`${name} ${formatTime(instantMs, timeFormat)}`}
            onPress={() => onSelect(instantMs)}
          />
        ))}
      </View>
    </>
  );
};
