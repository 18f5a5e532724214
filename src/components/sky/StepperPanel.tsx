import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface Step {
  label: string;
  /** Undefined at the end of the range. */
  value: number | undefined;
}

interface StepperPanelProps {
  title: string;
  caption: string;
  decrease: Step;
  increase: Step;
  onChange: (value: number) => void;
  /** Makes the text a button. */
  editAction?: { label: string; onPress: () => void };
  /** One more button at the far end. */
  children: ReactNode;
}

/** Steps a value while its effect stays visible in the sky behind. */
export const StepperPanel = ({
  title,
  caption,
  decrease,
  increase,
  onChange,
  editAction,
  children,
}: StepperPanelProps) => {
  const renderStep = ({ label, value }: Step, icon: 'minus' | 'plus') => (
    <IconButton
      icon={icon}
      label={label}
      isDisabled={value === undefined}
      onPress={() => value !== undefined && onChange(value)}
    />
  );
  const text = (
    <>
      <View className="flex-row items-center">
        <AppText variant="label" isTabular className="shrink text-center">
          {title}
        </AppText>
        {editAction && <Icon name="chevron-down" size={18} />}
      </View>
      <AppText
        variant="caption"
        color="secondary"
        numberOfLines={2}
        className="text-center"
      >
        {caption}
      </AppText>
    </>
  );

  return (
    <View className="w-full max-w-[420px] flex-row items-center self-center rounded-3xl bg-translucent px-1 py-0.5">
      {renderStep(decrease, 'minus')}
      {editAction ? (
        <Pressable
          role="button"
          aria-label={editAction.label}
          accessibilityHint={`${title}, ${caption}`}
          onPress={() => editAction.onPress()}
          className="min-h-11 flex-1 items-center justify-center active:opacity-70"
        >
          {text}
        </Pressable>
      ) : (
        <View className="flex-1 items-center py-1">{text}</View>
      )}
      {renderStep(increase, 'plus')}
      <View className="h-6 w-px bg-selected" />
      {children}
    </View>
  );
};
