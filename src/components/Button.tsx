import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANT_CLASSES = {
  primary: 'min-h-12 rounded-lg bg-button px-4 py-2',
  secondary: 'min-h-12 rounded-lg bg-raised px-4 py-2',
  destructive: 'min-h-12 rounded-lg bg-destructive px-4 py-2',
  link: 'min-h-11 min-w-11',
};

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
  const color = isLink ? 'accent' : 'primary';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 active:opacity-70 ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-50' : ''} ${className}`}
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
