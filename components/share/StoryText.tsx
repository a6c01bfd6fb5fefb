import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { fitText } from '../../model/ticket/fitText';
import {
  hasEveryLetter,
  type FontFamily,
} from '../../model/ticket/fontMetrics';
import type { ColorName } from '../../theme/themes';
import { getFontStyle, LINE_BOX_EM } from '../ticket/fontStyle';
import { toPoints } from './storyUnits';

interface TextFormat {
  fontFamily: FontFamily;
  fontSize: number;
  /** In em. */
  lineHeight: number;
  maxLineCount: number;
  maxHeight?: number;
  /** In em. */
  letterSpacing?: number;
  hasMixedCase?: boolean;
}

const LABEL: TextFormat = {
  fontFamily: 'SpaceMono-Bold',
  fontSize: 12.5,
  lineHeight: 1.5,
  maxLineCount: 1,
  letterSpacing: 0.1,
};
const DISPLAY: TextFormat = {
  fontFamily: 'Anton-Regular',
  fontSize: 60,
  lineHeight: 1.12,
  maxLineCount: 1,
};
const TEXT_FORMATS = {
  label: LABEL,
  overline: { ...LABEL, fontSize: 16, letterSpacing: 0.08 },
  figure: DISPLAY,
  year: { ...DISPLAY, fontSize: 132, lineHeight: 1.04 },
  title: { ...DISPLAY, fontSize: 54, maxLineCount: 3, maxHeight: 116 },
  name: { ...DISPLAY, fontSize: 30, lineHeight: 1.16, maxLineCount: 2 },
  quote: {
    fontFamily: 'DMSerifDisplay-Regular',
    fontSize: 27,
    lineHeight: 1.2,
    maxLineCount: 4,
    hasMixedCase: true,
  },
} satisfies Record<string, TextFormat>;

const MIN_FONT_SIZE_RATIO = 0.68;
// Letter spacing is not measured, so spaced text is fitted to a narrower box.
const MONO_ADVANCE_EM = 0.62;

interface StoryTextProps {
  text: string;
  variant: keyof typeof TEXT_FORMATS;
  /** In story units. */
  maxWidth?: number;
  color?: ColorName;
  align?: 'center' | 'left';
}

/** Text that shrinks, wraps and truncates alike on every phone and at every font scale. */
export function StoryText({
  text,
  variant,
  maxWidth = 460,
  color = 'textPrimary',
  align = 'center',
}: StoryTextProps): ReactElement {
  const { colors } = useTheme();
  const format: TextFormat = TEXT_FORMATS[variant];
  const { letterSpacing = 0, lineHeight } = format;
  const casedText = (format.hasMixedCase ? text : text.toUpperCase()).normalize(
    'NFC',
  );
  const font = hasEveryLetter(format.fontFamily, casedText)
    ? format.fontFamily
    : 'systemBold';
  const fitted = fitText(casedText, {
    font,
    width: maxWidth / (1 + letterSpacing / MONO_ADVANCE_EM),
    height: format.maxHeight ?? Infinity,
    maxLineCount: format.maxLineCount,
    minFontSize: format.fontSize * MIN_FONT_SIZE_RATIO,
    maxFontSize: format.fontSize,
    lineHeight,
  });
  const fontSize = toPoints(fitted.fontSize);
  // Android rounds font sizes up, so a full line can be slightly wider than measured.
  const overhang = {
    marginLeft: align === 'center' ? -fontSize : 0,
    marginRight: -fontSize,
  };
  const lineStyle = {
    color: colors[color],
    fontSize,
    letterSpacing: letterSpacing * fontSize,
    lineHeight: LINE_BOX_EM * fontSize,
    marginVertical: ((lineHeight - LINE_BOX_EM) / 2) * fontSize,

    textAlign: align,
  };

  return (
    <View style={[styles.lines, overhang]}>
      {fitted.lines.map((line, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          ellipsizeMode="clip"
          style={[styles.line, getFontStyle(font), lineStyle]}
        >
          {line.text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { alignSelf: 'stretch' },
  line: { includeFontPadding: false },
});
