import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  openSavedShots,
  openShot,
  openShotFinder,
} from '@/actions/shot-navigation';
import { openNewShot } from '@/actions/shots';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ShotRow } from '@/components/shots/ShotRow';
import { partitionShots, toShotSite } from '@/helpers/shots/saved-shots';
import { useHydration } from '@/hooks/useHydration';
import { useNowMs } from '@/hooks/useNowMs';
import { usePreferences } from '@/hooks/usePreferences';
import { usePlanStore } from '@/stores/plan.store';
import { shotsStore } from '@/stores/shots.store';
import type { ActiveLocation } from '@/types/location';

interface PlanShotsCardProps {
  location: ActiveLocation;
}

/** Reads the plan time only on a press, so a scrubber step does not render it. */
export const PlanShotsCard = ({ location }: PlanShotsCardProps) => {
  const { t } = useTranslation();
  const { clockFormat } = usePreferences();
  const nowMs = useNowMs();
  useHydration(shotsStore);
  const shots = shotsStore.useData((data) => data.shots);
  const [nextShot] = partitionShots(shots, nowMs).upcoming;

  const saveSelectedMinute = () =>
    openNewShot({
      title: '',
      notes: '',
      instantMs: usePlanStore.getState().selectedMs ?? nowMs,
      site: toShotSite(location),
    });

  return (
    <Card
      title={t(`shots.planCard.${nextShot ? 'nextTitle' : 'title'}`)}
      icon={<Icon name="image-filter-center-focus" size={20} color="accent" />}
      accessory={
        shots.length > 0 && (
          <Button
            variant="link"
            label={t('shots.planCard.viewAll')}
            onPress={openSavedShots}
            className="-my-3"
          />
        )
      }
    >
      {nextShot ? (
        <ShotRow
          shot={nextShot}
          nowMs={nowMs}
          clockFormat={clockFormat}
          onPress={openShot}
        />
      ) : (
        <AppText color="muted">{t('shots.planCard.intro')}</AppText>
      )}
      <View className="mt-1.5 flex-row flex-wrap gap-2.5">
        <Button
          icon="magnify"
          label={t('shots.finder.title')}
          onPress={openShotFinder}
          className="grow"
        />
        <Button
          variant="secondary"
          icon="bookmark-plus-outline"
          label={t('shots.planCard.saveMinute')}
          onPress={saveSelectedMinute}
          className="grow"
        />
      </View>
    </Card>
  );
};
