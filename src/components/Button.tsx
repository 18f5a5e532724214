import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const BOX_CLASSES = 'min-h-12 rounded-lg px-4 py-2';

const VARIANT_CLASSES = {
  primary: `${BOX_CLASSES} bg-button`,
  secondary: `${BOX_CLASSES} bg-raised`,
  destructive: `${BOX_CLASSES} bg-destructive`,
  link: 'min-h-11 min-w-11',
};

/** An outline replaces the fill, because a faded label is illegible in red mode. */
const DISABLED_BOX_CLASSES = `${BOX_CLASSES} border border-outline`;
const DISABLED_LINK_CLASSES = `${VARIANT_CLASSES.link} opacity-70`;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps) => {
  const isLink = variant === 'link';
  const enabledColor = isLink ? 'accent' : 'primary';
  const color = isDisabled ? 'muted' : enabledColor;
  const disabledClasses = isLink ? DISABLED_LINK_CLASSES : DISABLED_BOX_CLASSES;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 active:opacity-70 ${isDisabled ? disabledClasses : VARIANT_CLASSES[variant]} ${className}`}
    >
      {isBusy && <Spinner />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isLink ? 'label' : 'item'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
};
