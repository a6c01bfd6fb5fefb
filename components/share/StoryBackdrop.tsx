import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../model/ticket/dimensions';
import { hasLightPaper } from '../../model/ticket/palettes';
import { getTicketDesign } from '../../model/ticketDesign';
import { darkTheme } from '../../theme/themes';
import { TicketMotif } from '../ticket/TicketMotif';

interface StoryBackdropProps extends Size {
  designSeed: number;
}

/** A ticket's motif, dimmed until white text and the ticket itself stand out on it. */
export function StoryBackdrop({
  designSeed,
  width,
  height,
}: StoryBackdropProps): ReactElement {
  const { palette } = getTicketDesign(designSeed);
  // Light paper would dim to gray, so its dark text color takes its place.
  const paperColor = hasLightPaper(palette)
    ? palette.foreground
    : palette.background;
  const scrimColor = hasLightPaper(palette)
    ? palette.foreground
    : darkTheme.colors.background;
  return (
    <View style={StyleSheet.absoluteFill}>
      <TicketMotif
        designSeed={designSeed}
        paperColor={paperColor}
        width={width}
        height={height}
      />
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.scrim,
          { backgroundColor: scrimColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ scrim: { opacity: 0.85 } });
