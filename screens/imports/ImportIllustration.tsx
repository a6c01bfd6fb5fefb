import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { getPlacementStyle } from '../../components/ticket/placement';
import { TicketCard } from '../../components/ticket/TicketCard';
import type { TicketFacts } from '../../model/ticket/ticketFacts';
import { Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { radius, spacing } from '../../theme/tokens';

const SHOW: TicketFacts = {
  designSeed: 9958,
  artistName: 'Wilco',
  venueName: 'The Vic',
  city: 'Chicago',
  date: '2005-05-04',
  datePrecision: 'day',
  stars: 4,
  kind: 'first',
};

const TABLE_ROWS = [
  ['DATE', 'ARTIST'],
  ['6/27/03', 'Björk'],
  ['5/4/05', SHOW.artistName],
  ['8/2/08', 'Pixies'],
  ['2011', 'Robyn'],
];

/** A spreadsheet row that has become a ticket. */
export function ImportIllustration(): ReactElement {
  return (
    <Stage aria-hidden>
      <Table style={getPlacementStyle(4, 18, -3)}>
        {TABLE_ROWS.map(([date, artistName]) => {
          const isHighlighted = artistName === SHOW.artistName;
          const textProps = {
            variant: 'mono',
            color: isHighlighted ? 'onAccent' : 'textSecondary',
            allowFontScaling: false,
          } as const;
          return (
            <TableRow key={date} $isHighlighted={isHighlighted}>
              <DateCell {...textProps}>{date}</DateCell>
              <Text {...textProps}>{artistName}</Text>
            </TableRow>
          );
        })}
      </Table>
      <View style={getPlacementStyle(170, 6, 7)}>
        <TicketCard show={SHOW} width={106} hasShadow />
      </View>
    </Stage>
  );
}

const Stage = styled.View`
  align-self: center;
  width: 288px;
  height: 184px;
`;

const Table = styled.View`
  width: 200px;
  overflow: hidden;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const TableRow = styled(Row)<{ $isHighlighted: boolean }>`
  height: 30px;
  padding: 0px ${spacing.md}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme, $isHighlighted }) =>
    $isHighlighted ? theme.colors.accent : 'transparent'};
`;

const DateCell = styled(Text)`
  width: 72px;
`;
