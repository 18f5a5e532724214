import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** On the focused screen, Android's back button calls `onPress` instead of navigating. */
export const useBackButton = (onPress: () => void): void => {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isFocused, onPress]);
};
