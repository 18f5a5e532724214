import { View } from 'react-native';

import { Chip } from '../Chip';

interface OptionGridProps<Value> {
  values: Value[];
  selectedValue: Value;
  formatLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** Months or years in three columns. */
export const OptionGrid = <Value extends string | number>({
  values,
  selectedValue,
  formatLabel,
  onSelect,
}: OptionGridProps<Value>) => (
  <View className="-mx-1 flex-row flex-wrap">
    {values.map((value) => (
      <View key={value} className="h-[72px] w-1/3 flex-row p-1">
        <Chip
          isStretched
          label={formatLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      </View>
    ))}
  </View>
);
