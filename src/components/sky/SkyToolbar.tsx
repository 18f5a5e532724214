import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';

interface SkyToolbarProps {
  mainAction: ReactNode;
  /** Shown above the buttons, or between them in a wide window. */
  panel: ReactNode;
  /** Round buttons. */
  children: ReactNode;
}

export const SkyToolbar = ({
  mainAction,
  panel,
  children,
}: SkyToolbarProps) => {
  const { isWide } = useWindowLayout();
  return (
    <>
      {!isWide && panel}
      <View pointerEvents="box-none" className="flex-row items-center gap-2">
        {mainAction}
        <View pointerEvents="box-none" className="flex-1">
          {isWide && panel}
        </View>
        {children}
      </View>
    </>
  );
};
