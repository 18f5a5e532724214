import { AppText, type AppTextProps } from '@/components/AppText';

/** Centred text that shrinks to fit `numberOfLines` when the user enlarges it. */
export const FittedText = ({
  numberOfLines = 1,
  className = '',
  ...textProps
}: AppTextProps) => (
  <AppText
    adjustsFontSizeToFit
    numberOfLines={numberOfLines}
    className={`text-center ${className}`}
    {...textProps}
  />
);
