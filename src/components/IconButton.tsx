import { Pressable } from 'react-native';

import type { ColorToken } from '@/theme/palette';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { className: 'size-11', color: 'muted' },
  translucent: { className: 'size-12 bg-translucent', color: 'primary' },
  primary: { className: 'size-14 bg-button', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Makes the button a switch with this state. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  isChecked,
  isDisabled = false,
}: IconButtonProps) => (
  <Pressable
    role={isChecked === undefined ? 'button' : 'switch'}
    aria-label={label}
    aria-checked={isChecked}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={`items-center justify-center rounded-full active:opacity-70 ${VARIANTS[variant].className} ${isDisabled ? 'opacity-40' : ''}`}
  >
    <Icon
      name={icon}
      size={24}
      color={isChecked ? 'accent' : VARIANTS[variant].color}
    />
  </Pressable>
);
