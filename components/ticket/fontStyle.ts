import type { TextStyle } from 'react-native';
import { isSystemFont, type TicketFont } from '../../model/ticket/fontMetrics';

// Every platform centers a font in a line box that is taller than the font, which
// fixes the baseline and leaves room for stacked accents.
export const LINE_BOX_EM = 2;

export function getFontStyle(font: TicketFont): TextStyle {
  if (isSystemFont(font)) {
    return { fontWeight: font === 'systemBold' ? '800' : '400' };
  }
  return { fontFamily: font };
}
