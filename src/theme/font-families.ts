/**
 * One family per weight, because Android ignores `fontWeight` for fonts loaded
 * at run time. These are PostScript names, which native iOS controls require.
 */
export const FONT_FAMILIES = {
  light: 'Inter-Light',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
};
