import { createContext, useContext } from 'react';
import {
  type EdgeInsets,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** The screen edge that the tab bar occupies; null outside the tabs. */
export const TabBarEdgeContext = createContext<'bottom' | 'left' | null>(null);

/** Returns the safe-area insets that the tab bar does not already cover. */
export const usePageInsets = (): EdgeInsets => {
  const insets = useSafeAreaInsets();
  const tabBarEdge = useContext(TabBarEdgeContext);
  return tabBarEdge ? { ...insets, [tabBarEdge]: 0 } : insets;
};
