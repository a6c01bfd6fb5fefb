import { Fragment, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useGetSetlistSongsQuery, type SongSet } from '../../api/generated';
import { formatCount } from '../../formatters/counts';
import { formatError } from '../../formatters/errors';
import { joinParts } from '../../formatters/names';
import {
  countPerformedSongs,
  formatSongSections,
} from '../../formatters/songs';
import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { SectionHeader } from '../../primitives/headers';
import { Icon } from '../../primitives/Icon';
import { Column, Fill, Row } from '../../primitives/layout';
import { Skeleton, SkeletonBlock } from '../../primitives/Skeleton';
import { Text } from '../../primitives/Text';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { SetlistFmLink } from './SetlistFmLink';

const ERROR_MESSAGES = {
  setlists_unavailable: 'setlist.fm isn’t answering right now.',
  not_found: 'This setlist is no longer on setlist.fm.',
};
const SKELETON_WIDTHS = ['56%', '42%', '64%', '36%'] as const;

interface SetlistSongsProps {
  setlistId: string;
  setlistUrl: string | null;
}

/** Loads the songs on request and never stores them, because of the provider's quota and terms. */
export function SetlistSongs({
  setlistId,
  setlistUrl,
}: SetlistSongsProps): ReactElement {
  const [isRequested, setIsRequested] = useState(false);
  const { currentData, error, isFetching, refetch } = useGetSetlistSongsQuery(
    { id: setlistId },
    { skip: !isRequested },
  );
  const songCount = countPerformedSongs(currentData?.sets ?? []);

  function renderContent(): ReactElement {
    if (currentData) {
      return <SongList sets={currentData.sets} />;
    }
    if (!isRequested) {
      return (
        <Button
          variant="neutral"
          icon="playlist-music-outline"
          label="Show the songs"
          onPress={() => setIsRequested(true)}
        />
      );
    }
    if (error && !isFetching) {
      return (
        <Banner
          icon="cloud-alert-outline"
          message={formatError(error, ERROR_MESSAGES)}
          action={{ label: 'Retry', onPress: refetch }}
        />
      );
    }
    return <SongSkeleton />;
  }

  return (
    <Column>
      <SectionHeader
        title={joinParts([
          'Setlist',
          songCount > 0 ? formatCount(songCount, 'song') : null,
        ])}
      >
        <SetlistFmLink url={setlistUrl ?? currentData?.setlistUrl} />
      </SectionHeader>
      {renderContent()}
    </Column>
  );
}

function SongList({ sets }: { sets: SongSet[] }): ReactElement {
  if (sets.length === 0) {
    return (
      <Text color="textSecondary">
        Nobody has added this night’s songs yet. If you remember them, you can
        add them on setlist.fm.
      </Text>
    );
  }
  return (
    <>
      {formatSongSections(sets).map(({ title, rows }, sectionIndex) => (
        <Fragment key={sectionIndex}>
          {title !== null && (
            <SetTitle variant="fieldLabel" color="accent" role="heading">
              {title}
            </SetTitle>
          )}
          {rows.map((row, rowIndex) => (
            <SongRow key={rowIndex} $gap="md" accessible>
              {row.number === null ? (
                <Icon name="cassette" size={16} color="textSecondary" />
              ) : (
                <Text variant="mono">{row.number}</Text>
              )}
              <Fill>
                <Text
                  color={row.number === null ? 'textSecondary' : 'textPrimary'}
                >
                  {row.title}
                </Text>
                {row.note !== '' && <Text variant="caption">{row.note}</Text>}
              </Fill>
            </SongRow>
          ))}
        </Fragment>
      ))}
    </>
  );
}

function SongSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading the songs">
      {SKELETON_WIDTHS.map(width => (
        <SongRow key={width} $gap="md">
          <SkeletonBlock $width={16} $height={14} />
          <SkeletonBlock $width={width} $height={14} />
        </SongRow>
      ))}
    </Skeleton>
  );
}

const SetTitle = styled(Text)`
  margin-top: ${spacing.lg}px;
`;

const SongRow = styled(Row)`
  min-height: ${MIN_TARGET_SIZE}px;
  padding: ${spacing.sm}px 0px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;
