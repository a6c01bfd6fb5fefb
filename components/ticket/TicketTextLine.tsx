import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { MARGIN } from '../../model/ticket/dimensions';
import { getBaselineOffset, measureText } from '../../model/ticket/fontMetrics';
import type { TextLine } from '../../model/ticket/lettering';
import { getFontStyle, LINE_BOX_EM } from './fontStyle';

interface TicketTextLineProps {
  line: TextLine;
  color: string;
  /** Points per ticket unit. */
  scale: number;
}

// Android clips ink left of the line's start, such as the tail of an italic J.
const NO_BREAK_SPACE = '\u00A0';

/**
 * Native text rather than SVG text: on Android, react-native-svg reloads the font file
 * for every span and draws glyph by glyph, which disconnects Arabic and Indic scripts.
 */
export function TicketTextLine({
  line,
  color,
  scale,
}: TicketTextLineProps): ReactElement {
  const fontSize = line.fontSize * scale;
  const lineHeight = fontSize * LINE_BOX_EM;
  const top =
    line.baseline * scale -
    lineHeight / 2 -
    getBaselineOffset(line.font) * fontSize;
  const indent = measureText(' ', line.font).width * fontSize;
  const margin = MARGIN * scale;

  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={[
        styles.line,
        getFontStyle(line.font),
        line.align === 'left' ? { left: margin - indent } : { right: margin },
        { top, color, fontSize, lineHeight, textAlign: line.align },
      ]}
    >
      {NO_BREAK_SPACE + line.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    includeFontPadding: false,
    writingDirection: 'ltr',
  },
});
