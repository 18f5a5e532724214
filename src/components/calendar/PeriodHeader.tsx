import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

/** A move to the adjacent month, year or page. */
export interface PeriodStep {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export interface PeriodSteps {
  previous: PeriodStep;
  next: PeriodStep;
}

interface PeriodHeaderProps {
  title: string;
  steps: PeriodSteps;
  /** Hides the link that returns to today. */
  isCurrent: boolean;
  onShowCurrent: () => void;
}

export const PeriodHeader = ({
  title,
  steps,
  isCurrent,
  onShowCurrent,
}: PeriodHeaderProps) => {
  const { t } = useTranslation();
  return (
    <View className="-mr-2.5 flex-row items-center">
      <AppText
        role="heading"
        accessibilityLiveRegion="polite"
        variant="heading"
        className="flex-1"
      >
        {title}
      </AppText>
      {!isCurrent && (
        <Button
          variant="link"
          label={t('calendar.today')}
          onPress={onShowCurrent}
          className="px-2"
        />
      )}
      <IconButton icon="chevron-left" {...steps.previous} />
      <IconButton icon="chevron-right" {...steps.next} />
    </View>
  );
};
