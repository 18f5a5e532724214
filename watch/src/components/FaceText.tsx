import { AppText, type AppTextProps } from '@/components/AppText';

/** Text of a fixed size, to fit inside the ring. The other pages follow the system size. */
export const FaceText = (textProps: AppTextProps) => (
  <AppText
    variant="captionStrong"
    allowFontScaling={false}
    numberOfLines={1}
    {...textProps}
  />
);
