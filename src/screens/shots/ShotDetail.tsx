import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { openPlanAtSite, openShotEditor } from '@/actions/shot-navigation';
import { addShotToCalendar, shareShot } from '@/actions/shot-sharing';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/PageHeader';
import { PAGE_COLUMN_CLASSES, PageScroll } from '@/components/PageScroll';
import { ShotSummary } from '@/components/shots/ShotSummary';
import { useActiveLocation } from '@/hooks/useActiveLocation';
import { useNowMs } from '@/hooks/useNowMs';
import { useTimeFormat } from '@/hooks/usePreferences';
import { useServices } from '@/services';
import type { Shot } from '@/types/shot';

const MIN_SKY_HEIGHT = 130;

interface ShotDetailProps {
  shot: Shot;
  onDelete: () => void;
  /** Absent while the list is beside the detail. */
  onBack?: () => void;
}

export const ShotDetail = ({ shot, onDelete, onBack }: ShotDetailProps) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const services = useServices();
  const nowMs = useNowMs();
  const activeLocation = useActiveLocation();
  const timeFormat = useTimeFormat(shot.site.timezone);
  const { clockFormat } = timeFormat;

  return (
    <View className={PAGE_COLUMN_CLASSES}>
      <PageHeader title={t('shots.detail.title')} onBack={onBack}>
        <IconButton
          icon="pencil-outline"
          label={t('shots.detail.edit')}
          onPress={() => openShotEditor(shot.id)}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('shots.detail.delete')}
          onPress={onDelete}
        />
      </PageHeader>
      <PageScroll>
        <ShotSummary
          shot={shot}
          nowMs={nowMs}
          timeFormat={timeFormat}
          skyHeight={Math.max(Math.round(height / 4), MIN_SKY_HEIGHT)}
        />
        <Button
          icon="weather-sunset"
          label={t('shots.detail.openInPlan')}
          onPress={() =>
            openPlanAtSite(shot.site, shot.instantMs, activeLocation)
          }
        />
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            icon="share-variant-outline"
            label={t('shots.detail.share')}
            onPress={() => shareShot(services, shot, clockFormat)}
            className="grow"
          />
          <Button
            variant="secondary"
            icon="calendar-plus"
            label={t('shots.detail.addToCalendar')}
            onPress={() => addShotToCalendar(services, shot, clockFormat)}
            className="grow"
          />
        </View>
        {shot.notes !== '' && (
          <Card
            title={t('shots.editor.notes')}
            icon={<Icon name="text" size={20} />}
          >
            <AppText selectable color="secondary">
              {shot.notes}
            </AppText>
          </Card>
        )}
      </PageScroll>
    </View>
  );
};
