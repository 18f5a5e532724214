import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';

import { FittedText } from '../components/FittedText';
import { RoundPage } from '../components/RoundPage';
import type { SyncProblem } from '../usePayloadSync';

interface SyncPageProps {
  state: SyncProblem | 'neverSynced';
}

/** Says why the watch lacks the phone's location, and what to do about it. */
export const SyncPage = ({ state }: SyncPageProps) => {
  const { t } = useTranslation();
  return (
    <RoundPage testID="sync-page">
      {state === 'neverSynced' ? (
        <Icon name="cellphone-marker" size={32} color="accent" />
      ) : (
        <Icon name="sync-alert" size={32} color="warning" />
      )}
      <FittedText
        role="heading"
        variant="subheading"
        numberOfLines={2}
        className="mb-1 mt-1.5"
      >
        {t(`watch.sync.${state}.title`)}
      </FittedText>
      <FittedText
        variant="caption"
        color="muted"
        numberOfLines={2}
        className="mb-4 max-w-[144px]"
      >
        {t(`watch.sync.${state}.message`)}
      </FittedText>
    </RoundPage>
  );
};
