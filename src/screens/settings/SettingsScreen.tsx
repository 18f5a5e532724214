import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/actions/navigation';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { PageScroll } from '@/components/PageScroll';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedChoice } from '@/components/SegmentedChoice';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { usePreferences } from '@/hooks/usePreferences';
import {
  setClockFormat,
  setRedMode,
  settingsStore,
  setUnits,
} from '@/stores/settings.store';

import { PurchaseSettings } from '../ads/PurchaseSettings';
import { WatchSettings } from '../watch/WatchSettings';
import { CocSettings } from './CocSettings';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  const { units, clockFormat } = usePreferences();
  const isRedMode = settingsStore.useData((settings) => settings.isRedMode);

  return (
    <Page>
      <PageHeader title={t('settings.title')} onBack={navigateBack} />
      <PageScroll>
        <SwitchRow
          icon="weather-night"
          title={t('common.redMode')}
          subtitle={t('settings.redModeHint')}
          isChecked={isRedMode}
          onChange={setRedMode}
        />
        <SectionHeader title={t('settings.units.title')} />
        <SegmentedChoice
          options={[
            { value: 'metric', label: t('settings.units.metric') },
            { value: 'imperial', label: t('settings.units.imperial') },
          ]}
          value={units}
          onChange={setUnits}
        />
        <SectionHeader title={t('settings.clock.title')} />
        <SegmentedChoice
          options={[
            { value: '12', label: t('settings.clock.hours12') },
            { value: '24', label: t('settings.clock.hours24') },
          ]}
          value={clockFormat}
          onChange={setClockFormat}
        />
        <CocSettings />
        <WatchSettings />
        <PurchaseSettings />
      </PageScroll>
    </Page>
  );
};
