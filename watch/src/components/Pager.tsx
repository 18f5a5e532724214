import { Children, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useDiameter } from './Display';
import { PageIndicator } from './PageIndicator';

interface PagerProps {
  /** One `RoundPage` each. */
  children: ReactNode;
}

/** It pages vertically, because a horizontal swipe closes a Wear OS app. */
export const Pager = ({ children }: PagerProps) => {
  const diameter = useDiameter();
  const [pageIndex, setPageIndex] = useState(0);
  const pages = Children.toArray(children);

  return (
    <View style={{ width: diameter, height: diameter }}>
      <ScrollView
        pagingEnabled
        showsVerticalScrollIndicator={false}
        // The overscroll glow ignores red mode.
        overScrollMode="never"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.y / diameter))
        }
      >
        {pages}
      </ScrollView>
      {/* The light ring occupies the edge of the first page. */}
      {pageIndex > 0 && (
        <PageIndicator pageIndex={pageIndex} pageCount={pages.length} />
      )}
    </View>
  );
};
