import type { ReactElement } from 'react';
import { formatTimes } from '../../formatters/counts';
import { formatShowDate } from '../../formatters/dates';
import type { IndexedName } from '../../model/archive/searchIndex';
import { isUpcoming, type DiaryShow } from '../../model/show';
import { Panel } from '../../primitives/layout';
import { Text } from '../../primitives/Text';

function formatDate({ date, datePrecision }: DiaryShow): string {
  return formatShowDate(date, datePrecision);
}

/** Answers "Have I seen them?" */
export function SeenArtistPanel({
  artist,
}: {
  artist: IndexedName;
}): ReactElement {
  const now = new Date();
  const shows = artist.artistShows.filter(show => !isUpcoming(show, now));
  const [lastShow] = shows;
  const firstShow = shows.at(-1);

  return (
    <Panel $gap="xs" accessible role="summary">
      <Text variant="fieldLabel" color="accent">
        Have I seen them?
      </Text>
      {lastShow && firstShow ? (
        <>
          <Text variant="title">
            You’ve seen {artist.name} {formatTimes(shows.length)}
          </Text>
          <Text variant="detail" color="textSecondary">
            {firstShow === lastShow
              ? formatDate(lastShow)
              : `First ${formatDate(firstShow)} · Last ${formatDate(lastShow)}`}
          </Text>
        </>
      ) : (
        <Text variant="title">Not yet, but {artist.name} is coming up</Text>
      )}
    </Panel>
  );
}
