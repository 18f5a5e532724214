import { useTranslation } from 'react-i18next';

import { hasVisibleCore, type Night } from '@/astronomy';

import { Badge } from './Badge';

interface ScoreBadgeProps {
  night: Night;
}

export const ScoreBadge = ({ night }: ScoreBadgeProps) => {
  const { t } = useTranslation();
  return (
    <Badge
      label={t('night.score', { score: night.score })}
      dotColor={hasVisibleCore(night) ? 'accent' : 'muted'}
    />
  );
};
