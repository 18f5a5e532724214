import { useTranslation } from 'react-i18next';

import { useActiveLocation } from '@/hooks/useActiveLocation';
import { NoLocationPage } from '@/screens/shared/NoLocationPage';

import { LocationPlan } from './LocationPlan';

export const PlanScreen = () => {
  const { t } = useTranslation();
  const location = useActiveLocation();
  return location ? (
    <LocationPlan location={location} />
  ) : (
    <NoLocationPage title={t('common.tabs.index')} />
  );
};
