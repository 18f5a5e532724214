import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export const SearchField = ({
  label,
  value,
  onChangeText,
}: SearchFieldProps) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-lg border border-outline bg-input pl-3.5">
      <Icon name="magnify" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        className="min-h-12 px-2.5"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};
