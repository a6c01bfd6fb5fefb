// Geometry is in ticket units, which equal points on a ticket 172 points wide.
export const TICKET_WIDTH = 172;
export const TICKET_HEIGHT = 272;
export const MOTIF_HEIGHT = 84;
export const PERFORATION_Y = 210;
export const MARGIN = 12;

export interface Size {
  width: number;
  height: number;
}

export function getTicketHeight(width: number): number {
  return (width * TICKET_HEIGHT) / TICKET_WIDTH;
}
