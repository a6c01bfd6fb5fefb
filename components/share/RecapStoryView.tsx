import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listRecapHighlights } from '../../model/share/storyText';
import type { RecapStory } from '../../model/share/story';
import { StoryFrame, StoryGroup } from './StoryFrame';
import type { StoryViewProps } from './storyProps';
import { StoryText } from './StoryText';
import { StoryTotals } from './StoryTotals';
import { toPoints } from './storyUnits';
import { TicketStack } from './TicketStack';

const HIGHLIGHT_WIDTH = 204;

export function RecapStoryView({
  story: { recap, shows },
  handle,
  photos,
  topMateHandle,
}: StoryViewProps<RecapStory> & { topMateHandle?: string }): ReactElement {
  return (
    <StoryFrame backdropSeed={shows[0]?.designSeed} gap={20}>
      <StoryGroup>
        <StoryText variant="overline" text={`@${handle}’s year in shows`} />
        <StoryText variant="year" text={String(recap.year)} color="rating" />
      </StoryGroup>
      <StoryTotals
        totals={[
          { count: recap.showCount, noun: 'show' },
          { count: recap.newArtistCount, noun: 'new artist' },
          { count: recap.venueCount, noun: 'venue' },
        ]}
      />
      <View style={[styles.body, { gap: toPoints(18) }]}>
        <TicketStack shows={shows} photos={photos} />
        <View style={{ width: toPoints(HIGHLIGHT_WIDTH), gap: toPoints(16) }}>
          {listRecapHighlights(recap, topMateHandle).map(({ label, name }) => (
            <View key={label}>
              <StoryText
                variant="label"
                text={label}
                color="rating"
                align="left"
                maxWidth={HIGHLIGHT_WIDTH}
              />
              <StoryText
                variant="name"
                text={name}
                align="left"
                maxWidth={HIGHLIGHT_WIDTH}
              />
            </View>
          ))}
        </View>
      </View>
    </StoryFrame>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center' },
});
