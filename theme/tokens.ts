export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 8, panel: 12, sheet: 20 };

/** The smallest width and height of a control, in points. */
export const MIN_TARGET_SIZE = 44;

/** PostScript names of the files in assets/fonts. */
export const fonts = {
  display: 'Anton-Regular',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  mono: 'SpaceMono-Regular',
  monoBold: 'SpaceMono-Bold',
  serif: 'DMSerifDisplay-Regular',
};
