import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { openShotFinder } from '@/actions/shot-navigation';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PAGE_CONTENT_CLASSES } from '@/components/PageScroll';
import { SectionHeader } from '@/components/SectionHeader';
import { ShotRow } from '@/components/shots/ShotRow';
import { useNowMs } from '@/hooks/useNowMs';
import { usePreferences } from '@/hooks/usePreferences';
import type { Shot } from '@/types/shot';

/** In screen heights. The default of 21 would mount about 180 rows. */
const RENDER_WINDOW_SIZE = 5;

interface ShotListProps {
  upcoming: Shot[];
  past: Shot[];
  selectedId?: string;
  onSelect: (shotId: string) => void;
}

export const ShotList = ({
  upcoming,
  past,
  selectedId,
  onSelect,
}: ShotListProps) => {
  const { t } = useTranslation();
  const { clockFormat } = usePreferences();
  const nowMs = useNowMs();

  return (
    <FlatList
      data={[...upcoming, ...past]}
      renderItem={({ item: shot }) => (
        <View className="gap-2.5">
          {shot === upcoming[0] && (
            <SectionHeader title={t('shots.list.upcoming')} />
          )}
          {shot === past[0] && <SectionHeader title={t('shots.list.past')} />}
          <ShotRow
            shot={shot}
            nowMs={nowMs}
            clockFormat={clockFormat}
            isSelected={shot.id === selectedId}
            onPress={onSelect}
          />
        </View>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="bookmark-multiple-outline"
          title={t('shots.list.emptyTitle')}
          message={t('shots.list.emptyMessage')}
        >
          <Button
            icon="magnify"
            label={t('shots.finder.title')}
            onPress={openShotFinder}
          />
        </EmptyState>
      }
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerClassName={PAGE_CONTENT_CLASSES}
    />
  );
};
