import { StyleSheet } from 'react-native';
import { fonts } from './tokens';

export const textStyles = StyleSheet.create({
  screenTitle: {
    fontFamily: fonts.display,
    fontSize: 34,
    lineHeight: 46,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: fonts.display, fontSize: 30, lineHeight: 40 },
  quote: { fontFamily: fonts.serif, fontSize: 21, lineHeight: 28 },
  title: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  detailMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  detailBold: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 19 },
  fieldLabel: {
    fontFamily: fonts.monoBold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof textStyles;
