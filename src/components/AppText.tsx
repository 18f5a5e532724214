import { Text, type TextProps, type TextStyle } from 'react-native';

const VARIANT_CLASSES = {
  readout: 'font-light text-[40px] leading-[48px]',
  title: 'font-semibold text-[22px] leading-[28px]',
  heading: 'font-semibold text-[17px] leading-[22px]',
  subheading: 'font-semibold text-[15px] leading-[20px]',
  item: 'font-medium text-[15px] leading-[20px]',
  label: 'font-medium text-[14px] leading-[20px]',
  body: 'font-regular text-[14px] leading-[20px]',
  caption: 'font-regular text-[12px] leading-[16px]',
  captionStrong: 'font-medium text-[12px] leading-[16px]',
};

const COLOR_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  muted: 'text-muted',
  accent: 'text-accent',
  warning: 'text-warning',
  error: 'text-error',
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export const MAX_FONT_SCALE = 1.3;

export interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: keyof typeof COLOR_CLASSES;
  /** Gives all digits one width, so that changing values do not shift. */
  isTabular?: boolean;
  /** Layout only: `variant` and `color` set the font and the colour. */
  className?: string;
}

export const AppText = ({
  variant = 'body',
  color = 'primary',
  isTabular = false,
  className = '',
  ...textProps
}: AppTextProps) => (
  <Text
    className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
    style={isTabular ? TABULAR_STYLE : undefined}
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    {...textProps}
  />
);
