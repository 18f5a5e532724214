import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { syncWatch } from '@/actions/watch-sync';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { useWatchPayloadText } from '@/hooks/useWatchSync';
import { useServices } from '@/services';
import {
  useWatchStatusStore,
  type WatchStatus,
} from '@/stores/watch-status.store';
import type { ColorToken } from '@/theme/palette';

const STATUS_COLORS: Record<WatchStatus['kind'], ColorToken> = {
  syncing: 'muted',
  unavailable: 'muted',
  noLocation: 'muted',
  queued: 'warning',
  failed: 'error',
  sent: 'accent',
};

/** The Settings section. It renders nothing where no watch is supported. */
export const WatchSettings = () => {
  const { t } = useTranslation();
  const { watchSync } = useServices();
  const status = useWatchStatusStore((state) => state.status);
  const payloadText = useWatchPayloadText();
  if (!watchSync.isSupported) return null;

  const names = status.kind === 'sent' ? status.watchNames.join(', ') : '';
  return (
    <View className="gap-2.5">
      <SectionHeader title={t('watch.settings.title')} />
      <Card
        aria-live="polite"
        title={t(`watch.settings.${status.kind}.title`, { names })}
        icon={<Icon name="watch" size={20} />}
        accessory={<Dot color={STATUS_COLORS[status.kind]} />}
      >
        <AppText color="muted">
          {t(`watch.settings.${status.kind}.message`)}
        </AppText>
        <Button
          variant="secondary"
          icon="sync"
          label={t('watch.settings.syncNow')}
          isBusy={status.kind === 'syncing'}
          onPress={() => syncWatch(watchSync, payloadText, { isForced: true })}
          className="mt-2"
        />
      </Card>
    </View>
  );
};
