import { useCallback, useState } from 'react';

import { useWindowLayout } from '@/hooks/useWindowLayout';

/** The state of a `NightPanel`. `selection` stays set while the sheet closes. */
export const useNightSelection = <Selection>() => {
  const { isWide } = useWindowLayout();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Otherwise a later rotation would open the sheet, even over another tab.
  if (isWide && isSheetOpen) setIsSheetOpen(false);

  const selectNight = useCallback((nextSelection: Selection) => {
    setSelection(nextSelection);
    setIsSheetOpen(true);
  }, []);

  return {
    selection,
    selectNight,
    isPanelVisible: isWide || isSheetOpen,
    sheetProps: { isSheetOpen, onCloseSheet: () => setIsSheetOpen(false) },
  };
};
