import { View } from 'react-native';

import { IconButton } from './IconButton';

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** Floats over the bottom right corner of its parent. */
export const AddButton = ({ label, onPress }: AddButtonProps) => (
  <View className="absolute bottom-4 right-4">
    <IconButton variant="primary" icon="plus" label={label} onPress={onPress} />
  </View>
);
