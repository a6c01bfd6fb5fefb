import { getTicketHeight } from '../ticket/dimensions';
import { layOutCollage } from './collageLayout';

const AREA = { width: 490, height: 532 };
const TICKET_COUNTS = Array.from({ length: 24 }, (_, index) => index + 1);

function getRowLengths(ticketCount) {
  const tops = layOutCollage(ticketCount, AREA).slots.map(slot => slot.top);
  return [...new Set(tops)].map(
    rowTop => tops.filter(top => top === rowTop).length,
  );
}

it.each(TICKET_COUNTS)('places %i tickets inside the area', ticketCount => {
  const slotsInside = layOutCollage(ticketCount, AREA).slots.filter(
    ({ left, top, width }) =>
      Math.round(
        Math.min(
          left,
          top,
          AREA.width - left - width,
          AREA.height - top - getTicketHeight(width),
        ),
      ) >= 0,
  );

  expect(slotsInside).toHaveLength(ticketCount);
});

it.each([
  [5, [3, 2]],
  [13, [5, 4, 4]],
  [24, [6, 6, 6, 6]],
])('spreads %i tickets over rows of %j', (ticketCount, expectedRowLengths) => {
  expect(getRowLengths(ticketCount)).toEqual(expectedRowLengths);
});
