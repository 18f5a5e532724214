import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from '../AppText';
import { Chip } from '../Chip';

interface ChoiceFieldProps<Option> {
  label: string;
  options: readonly Option[];
  selectedOption?: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

/** A labelled grid of chips, with every option in view. */
export const ChoiceField = <Option,>({
  label,
  options,
  selectedOption,
  getLabel,
  onSelect,
}: ChoiceFieldProps<Option>) => {
  const { isNarrow } = useWindowLayout();
  return (
    <View className="gap-1.5">
      <AppText variant="label" className="ml-1">
        {label}
      </AppText>
      <View className="flex-row flex-wrap gap-1.5">
        {options.map((option) => (
          <View
            key={getLabel(option)}
            className={`min-w-28 grow flex-row ${isNarrow ? 'basis-2/5' : 'basis-[30%]'}`}
          >
            <Chip
              isStretched
              label={getLabel(option)}
              isSelected={option === selectedOption}
              onPress={() => onSelect(option)}
            />
          </View>
        ))}
      </View>
    </View>
  );
};
