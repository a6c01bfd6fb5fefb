import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { SetlistCandidate } from '../../../api/generated';
import { formatLongShowDate } from '../../../formatters/dates';
import { joinParts } from '../../../formatters/names';
import { Icon } from '../../../primitives/Icon';
import { Fill, Row } from '../../../primitives/layout';
import { Skeleton, SkeletonBlock } from '../../../primitives/Skeleton';
import { Text } from '../../../primitives/Text';
import { Touchable } from '../../../primitives/Touchable';
import { radius, spacing } from '../../../theme/tokens';

const DATE_TILE = { width: 50, height: 66, maxFontScale: 1.3 };
const SKELETON_WIDTHS = ['52%', '64%', '44%'] as const;

interface CandidateRowProps {
  candidate: SetlistCandidate;
  isLogged: boolean;
  onPress: () => void;
}

export function CandidateRow({
  candidate,
  isLogged,
  onPress,
}: CandidateRowProps): ReactElement {
  const { artistName, venueName, city, region, date, tourName, info } =
    candidate;
  const details = joinParts([joinParts([city, region], ', '), tourName]);
  const label = joinParts(
    [
      artistName,
      venueName,
      city,
      formatLongShowDate(date),
      info,
      isLogged ? 'logged' : null,
    ],
    ', ',
  );
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Container $gap="md">
        <DateTile date={date} />
        <Fill>
          <Text variant="heading" numberOfLines={2}>
            {artistName}
          </Text>
          {venueName !== '' && (
            <Text variant="detail" numberOfLines={2}>
              {venueName}
            </Text>
          )}
          {details !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {details}
            </Text>
          )}
          {info !== null && (
            <Text variant="caption" color="accent" numberOfLines={2}>
              {info}
            </Text>
          )}
        </Fill>
        {isLogged ? (
          <Row $gap="xs">
            <Icon name="check" size={16} color="success" />
            <Text variant="caption" maxFontSizeMultiplier={1.2}>
              Logged
            </Text>
          </Row>
        ) : (
          <Icon name="chevron-right" color="textSecondary" />
        )}
      </Container>
    </Touchable>
  );
}

function DateTile({ date }: { date: string }): ReactElement {
  const day = dayjs(date);
  return (
    <Tile>
      <Month
        variant="fieldLabel"
        color="accent"
        maxFontSizeMultiplier={DATE_TILE.maxFontScale}
      >
        {day.format('MMM')}
      </Month>
      <Day variant="figure">{day.format('DD')}</Day>
      <Year variant="mono" maxFontSizeMultiplier={DATE_TILE.maxFontScale}>
        {day.format('YYYY')}
      </Year>
    </Tile>
  );
}

export function CandidateSkeleton({ label }: { label: string }): ReactElement {
  return (
    <Skeleton label={label}>
      {SKELETON_WIDTHS.map(width => (
        <Container key={width} $gap="md">
          <SkeletonBlock $width={DATE_TILE.width} $height={DATE_TILE.height} />
          <Fill $gap="sm">
            <SkeletonBlock $width={width} $height={15} />
            <SkeletonBlock $width="74%" $height={12} />
            <SkeletonBlock $width="36%" $height={10} />
          </Fill>
        </Container>
      ))}
    </Skeleton>
  );
}

const Container = styled(Row)`
  padding: ${spacing.md}px 0px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;

const Tile = styled.View`
  min-width: ${DATE_TILE.width}px;
  min-height: ${DATE_TILE.height}px;
  padding: ${spacing.xs}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => (theme.isDark ? theme.colors.surfaceRaised : theme.colors.surface)};
`;

const Month = styled(Text)`
  font-size: 11px;
  line-height: 15px;
`;

const Day = styled(Text)`
  font-size: 21px;
  line-height: 28px;
`;

const Year = styled(Text)`
  font-size: 11px;
  line-height: 15px;
`;
