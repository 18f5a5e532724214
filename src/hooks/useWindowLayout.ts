import { useWindowDimensions } from 'react-native';

export const useWindowLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** The tabs move to a side rail. */
    isLandscape: width > height,
    /** Two columns, or a list beside its detail, fit. */
    isWide: width >= 720,
    /** Pinned panels must leave room for the content. */
    isShort: height < 620,
    /** Two cards or two labelled values do not fit side by side. */
    isNarrow: width / fontScale < 350,
  };
};
