import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaletteProvider, usePalette } from '@/theme/PaletteProvider';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_WIDTH = 560;
const PADDING = 16;

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** iOS cannot present another modal or a system dialog before this call. */
  onHidden?: () => void;
  accessory?: ReactNode;
  /** Pass false if `children` is a virtualised list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The only user of react-native-modal, which relies on `InteractionManager`. */
export const Sheet = ({
  isOpen,
  title,
  onClose,
  onHidden,
  accessory,
  isScrollable = true,
  children,
}: SheetProps) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <Modal
      isVisible={isOpen}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      deviceWidth={width}
      deviceHeight={height}
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={{ flex: 1, backgroundColor: palette.dark }}
        />
      }
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      useNativeDriver
      style={{ margin: 0, alignItems: 'center', justifyContent: 'flex-end' }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{
          flex: 1,
          justifyContent: 'flex-end',
          paddingTop: insets.top + PADDING,
          width: Math.min(width, MAX_WIDTH),
        }}
      >
        {/* A modal renders outside the root view that holds the variables. */}
        <PaletteProvider palette={palette} className="shrink">
          <View
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-[20px] bg-panel"
            style={{ paddingBottom: Math.max(insets.bottom, PADDING) }}
          >
            <View className="flex-row items-center gap-1 py-2.5 pl-4 pr-1.5">
              <AppText
                role="heading"
                variant="heading"
                numberOfLines={3}
                className="flex-1"
              >
                {title}
              </AppText>
              {accessory}
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {isScrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-2.5 px-4"
              >
                {children}
              </ScrollView>
            ) : (
              <View className="shrink gap-2.5 px-4">{children}</View>
            )}
          </View>
        </PaletteProvider>
      </KeyboardAvoidingView>
    </Modal>
  );
};
