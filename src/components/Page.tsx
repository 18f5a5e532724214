import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePageInsets } from '@/hooks/usePageInsets';

interface PageProps {
  children: ReactNode;
}

/** The root view of a screen. It keeps `children` inside the safe area. */
export const Page = ({ children }: PageProps) => {
  const { top, right, bottom, left } = usePageInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      {children}
    </View>
  );
};
