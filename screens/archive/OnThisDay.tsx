import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TicketCard } from '../../components/ticket/TicketCard';
import { formatCount } from '../../formatters/counts';
import { joinParts } from '../../formatters/names';
import type { Anniversary } from '../../model/archive/anniversaries';
import { Icon } from '../../primitives/Icon';
import { Fill } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { radius, spacing } from '../../theme/tokens';

interface OnThisDayProps {
  anniversaries: Anniversary[];
}

export function OnThisDay({
  anniversaries,
}: OnThisDayProps): ReactElement | null {
  const navigation = useNavigation();
  const [latest, ...others] = anniversaries;
  if (!latest) {
    return null;
  }
  const { show, yearCount } = latest;
  const summary = joinParts([
    `${formatCount(yearCount, 'year')} ago`,
    others.length > 0 ? `and ${others.length} more` : show.venueName,
  ]);

  function openShows(): void {
    if (others.length === 0) {
      navigation.navigate('ShowDetail', { showId: show.id });
    } else {
      navigation.navigate('ShowList', {
        title: 'On this day',
        showIds: anniversaries.map(anniversary => anniversary.show.id),
      });
    }
  }

  return (
    <Container
      aria-label={`On this day: ${show.artistName}, ${summary}`}
      onPress={openShows}
    >
      <TicketCard show={show} width={40} />
      <Fill>
        <Text variant="fieldLabel" color="accent">
          On this day
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {show.artistName}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {summary}
        </Text>
      </Fill>
      <Icon name="chevron-right" color="textSecondary" />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.md}px;
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
