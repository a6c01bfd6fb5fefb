import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { RatingField } from '../../components/fields/RatingField';
import { Ticket } from '../../components/ticket/Ticket';
import { formatShowDate } from '../../formatters/dates';
import { joinParts } from '../../formatters/names';
import type { ShowFields } from '../../model/show';
import { getTicketContent } from '../../model/ticket/ticketFacts';
import { Button } from '../../primitives/Button';
import { Fill, Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';

const UNNAMED_ARTIST = 'Your show';

interface EditorSummaryProps {
  fields: ShowFields;
  designSeed: number;
  /** Omitted while the details form is open. */
  onEditDetails?: () => void;
  onChangeStars: (stars: number | null) => void;
}

/** The ticket as it will print, beside its facts and the rating. */
export function EditorSummary({
  fields,
  designSeed,
  onEditDetails,
  onChangeStars,
}: EditorSummaryProps): ReactElement {
  const { width } = useWindowDimensions();
  const { venueName, city, date, datePrecision } = fields;
  const artistName = fields.artistName.trim() || UNNAMED_ARTIST;
  const content = getTicketContent({ ...fields, artistName, designSeed });
  return (
    <Container $gap="lg">
      <Ticket
        designSeed={designSeed}
        content={date ? content : { ...content, date: '' }}
        accessibilityLabel="Ticket preview"
        width={Math.round(width * 0.275)}
      />
      <Facts>
        <Text variant="title" numberOfLines={3}>
          {artistName}
        </Text>
        {venueName !== '' && (
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {venueName}
          </Text>
        )}
        <Text variant="detail" color="textSecondary" numberOfLines={2}>
          {joinParts([city, date && formatShowDate(date, datePrecision)])}
        </Text>
        {onEditDetails && (
          <EditLink>
            <Button
              variant="link"
              label="Edit details"
              onPress={onEditDetails}
            />
          </EditLink>
        )}
        <Rating>
          <RatingField stars={fields.stars} onChange={onChangeStars} />
        </Rating>
      </Facts>
    </Container>
  );
}

const Container = styled(Row)`
  align-items: flex-start;
`;

const Facts = styled(Fill)`
  align-self: stretch;
`;

const EditLink = styled(Row)`
  margin-top: -8px;
`;

const Rating = styled.View`
  margin-top: auto;
`;
