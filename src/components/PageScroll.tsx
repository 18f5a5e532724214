import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room for the error message below a focused field. */
const KEYBOARD_CLEARANCE = 64;

/** The padding and spacing of page content, also for a list's container. */
export const PAGE_CONTENT_CLASSES =
  'w-full max-w-[720px] grow gap-2.5 self-center px-4 pb-4';

/** The same centred column, for a page that holds its own list or panes. */
export const PAGE_COLUMN_CLASSES = 'w-full max-w-[720px] flex-1 self-center';

interface PageScrollProps {
  /** Lifts the limit that keeps one column readable on a tablet. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Scrolls a page's content and keeps the focused field above the keyboard. */
export const PageScroll = ({
  isFullWidth = false,
  children,
}: PageScrollProps) => (
  <KeyboardAwareScrollView
    bottomOffset={KEYBOARD_CLEARANCE}
    keyboardShouldPersistTaps="handled"
    style={{ flex: 1 }}
    contentContainerStyle={{ flexGrow: 1 }}
  >
    <View
      className={isFullWidth ? 'grow gap-2.5 px-4 pb-4' : PAGE_CONTENT_CLASSES}
    >
      {children}
    </View>
  </KeyboardAwareScrollView>
);
