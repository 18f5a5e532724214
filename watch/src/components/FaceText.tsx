import { AppText, type AppTextProps } from '@/components/AppText';

/** The ring leaves no room for enlarged text. The other pages repeat it and scale. */
export const FaceText = (textProps: AppTextProps) => (
  <AppText
    variant="captionStrong"
    allowFontScaling={false}
    numberOfLines={1}
    {...textProps}
  />
);
