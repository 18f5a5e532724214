import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PageHeaderProps {
  title: string;
  onBack?: () => void;
  /** Pass the same value as to the `PageScroll` below. */
  isFullWidth?: boolean;
  /** Icon buttons at the far end. */
  children?: ReactNode;
}

export const PageHeader = ({
  title,
  onBack,
  isFullWidth = false,
  children,
}: PageHeaderProps) => {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-14 w-full flex-row items-center self-center p-1.5 ${isFullWidth ? '' : 'max-w-[720px]'}`}
    >
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        className={`flex-1 ${onBack ? 'ml-0.5' : 'ml-2.5'}`}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
};
