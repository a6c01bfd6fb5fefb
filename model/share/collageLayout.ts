import {
  getTicketHeight,
  TICKET_HEIGHT,
  TICKET_WIDTH,
  type Size,
} from '../ticket/dimensions';

export interface CollageSlot {
  left: number;
  top: number;
  width: number;
  degrees: number;
}

export interface Collage {
  /** One per ticket. */
  slots: CollageSlot[];
  /** A fan's slots overlap, and the earlier one belongs on top. */
  isFan: boolean;
}

/** The center, as fractions of the area's width from its middle, and the rotation. */
type FanPosition = [x: number, y: number, degrees: number];

// Up to three tickets overlap in a fan, which fills the area better than a row.
const FANS: { widthRatio: number; positions: FanPosition[] }[] = [
  { widthRatio: 0.6, positions: [[0, 0, -3]] },
  {
    widthRatio: 0.44,
    positions: [
      [-0.225, -0.06, -5],
      [0.225, 0.08, 5],
    ],
  },
  {
    widthRatio: 0.36,
    positions: [
      [0, -0.22, -1],
      [-0.255, 0.2, -7],
      [0.255, 0.21, 7],
    ],
  },
];
const GRID_DEGREES = [0.5, -0.8, -1.6, 1, -1.2, 0.3, 1.5];
const COLUMN_GAP_RATIO = 0.07;
const ROW_GAP_RATIO = 0.12;
const TICKET_ASPECT_RATIO = TICKET_HEIGHT / TICKET_WIDTH;

function createSlot(
  centerX: number,
  centerY: number,
  width: number,
  degrees: number,
): CollageSlot {
  return {
    left: centerX - width / 2,
    top: centerY - getTicketHeight(width) / 2,
    width,
    degrees,
  };
}

function getGridTicketWidth(
  ticketCount: number,
  rowCount: number,
  area: Size,
): number {
  const columnCount = Math.ceil(ticketCount / rowCount);
  return Math.min(
    area.width / (columnCount + (columnCount - 1) * COLUMN_GAP_RATIO),
    area.height /
      (rowCount * TICKET_ASPECT_RATIO + (rowCount - 1) * ROW_GAP_RATIO),
  );
}

/** Uses the row count that gives the largest tickets, with centered rows of nearly equal length. */
function layOutGrid(ticketCount: number, area: Size): CollageSlot[] {
  const widths = Array.from({ length: ticketCount }, (_, index) =>
    getGridTicketWidth(ticketCount, index + 1, area),
  );
  const width = Math.max(...widths);
  const rowCount = widths.indexOf(width) + 1;
  const slots: CollageSlot[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const columnCount = Math.ceil(
      (ticketCount - slots.length) / (rowCount - rowIndex),
    );
    const rowOffset =
      (rowIndex - (rowCount - 1) / 2) * (TICKET_ASPECT_RATIO + ROW_GAP_RATIO);
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex += 1) {
      const columnOffset =
        (columnIndex - (columnCount - 1) / 2) * (1 + COLUMN_GAP_RATIO);
      const degrees = GRID_DEGREES[slots.length % GRID_DEGREES.length] ?? 0;
      slots.push(
        createSlot(
          area.width / 2 + columnOffset * width,
          area.height / 2 + rowOffset * width,
          width,
          degrees,
        ),
      );
    }
  }
  return slots;
}

export function layOutCollage(ticketCount: number, area: Size): Collage {
  const fan = FANS[ticketCount - 1];
  if (!fan) {
    return { slots: layOutGrid(ticketCount, area), isFan: false };
  }
  const slots = fan.positions.map(([x, y, degrees]) =>
    createSlot(
      area.width * (0.5 + x),
      area.height / 2 + area.width * y,
      area.width * fan.widthRatio,
      degrees,
    ),
  );
  return { slots, isFan: true };
}
