import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/theme/PaletteProvider';

import { MAX_FONT_SCALE } from './AppText';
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
  const palette = usePalette();
  return (
    <View className="flex-row items-center rounded-lg border border-outline bg-input pl-3.5">
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.muted}
        selectionColor={palette.horizon}
        className="min-h-12 min-w-0 flex-1 px-2.5 py-3 font-regular text-[16px] text-primary"
        style={{ outlineWidth: 0, outlineStyle: 'solid' }}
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
