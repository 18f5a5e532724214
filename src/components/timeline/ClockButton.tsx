import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { getDay } from '@/helpers/almanac';
import { formatTime, type TimeFormat } from '@/helpers/format';
import { getLocalDate } from '@/helpers/timezone';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Site } from '@/types/location';

import { AppText } from '../AppText';
import { Sheet } from '../Sheet';
import { EventShortcuts } from './EventShortcuts';
import { TimeForm } from './TimeForm';

interface ClockButtonProps {
  site: Site;
  instantMs: number;
  timeFormat: TimeFormat;
  onChange: (instantMs: number) => void;
}

/** Shows the time; pressing it opens a sheet that sets it exactly. */
export const ClockButton = ({
  site,
  instantMs,
  timeFormat,
  onChange,
}: ClockButtonProps) => {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  // A hidden sheet is unmounted, so that scrubbing does not render it.
  const [sheetState, setSheetState] = useState<'hidden' | 'open' | 'closing'>(
    'hidden',
  );
  const time = formatTime(instantMs, timeFormat);

  const selectInstant = (selectedMs: number) => {
    setSheetState('closing');
    onChange(selectedMs);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('scrubber.changeTime', { time })}
        onPress={() => setSheetState('open')}
        className="min-h-11 justify-center px-1.5 active:opacity-70"
      >
        <AppText
          variant={
            isNarrow || timeFormat.clockFormat === '12' ? 'heading' : 'title'
          }
          isTabular
        >
          {time}
        </AppText>
      </Pressable>
      {sheetState !== 'hidden' && (
        <Sheet
          isOpen={sheetState === 'open'}
          title={t('scrubber.time.title')}
          onClose={() => setSheetState('closing')}
          onHidden={() => setSheetState('hidden')}
        >
          <TimeForm
            instantMs={instantMs}
            timeFormat={timeFormat}
            onSubmit={selectInstant}
          />
          <EventShortcuts
            day={getDay(site, getLocalDate(instantMs, site.timezone))}
            timeFormat={timeFormat}
            onSelect={selectInstant}
          />
        </Sheet>
      )}
    </>
  );
};
