import { View } from 'react-native';

import { AppText } from '../AppText';
import { Chip } from '../Chip';

interface ChoiceFieldProps<Option> {
  label: string;
  options: readonly Option[];
  selectedOption?: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

/** A labelled group of chips that wrap, so every option is in view. */
export const ChoiceField = <Option,>({
  label,
  options,
  selectedOption,
  getLabel,
  onSelect,
}: ChoiceFieldProps<Option>) => (
  <View className="gap-1.5">
    <AppText variant="label" className="ml-1">
      {label}
    </AppText>
    <View className="flex-row flex-wrap gap-1.5">
      {options.map((option) => (
        <View key={getLabel(option)} className="grow">
          <Chip
            label={getLabel(option)}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        </View>
      ))}
    </View>
  </View>
);
