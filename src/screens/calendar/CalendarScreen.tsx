import { useTranslation } from 'react-i18next';

import { useActiveLocation } from '@/hooks/useActiveLocation';
import { NoLocationPage } from '@/screens/shared/NoLocationPage';

import { LocationCalendar } from './LocationCalendar';

export const CalendarScreen = () => {
  const { t } = useTranslation();
  const location = useActiveLocation();
  return location ? (
    <LocationCalendar location={location} />
  ) : (
    <NoLocationPage title={t('common.tabs.calendar')} />
  );
};
