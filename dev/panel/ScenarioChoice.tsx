import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';

import type { Scenario } from '../fakes';
import { scenario } from '../scenario';

interface ScenarioChoiceProps<Field extends keyof Scenario> {
  title: string;
  field: Field;
  /** Values by label. */
  options: Record<string, Scenario[Field]>;
}

export const ScenarioChoice = <Field extends keyof Scenario>({
  title,
  field,
  options,
}: ScenarioChoiceProps<Field>) => {
  const currentValue = useStore(scenario, (state) => state[field]);
  return (
    <View className="gap-1.5">
      <AppText variant="label">{title}</AppText>
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(options).map(([label, value]) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === currentValue}
            onPress={() => scenario.setState({ [field]: value })}
          />
        ))}
      </View>
    </View>
  );
};
