import type { ReactElement } from 'react';
import { ShowTicket } from '../../components/archive/ShowTicket';
import { formatCount } from '../../formatters/counts';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { Row } from '../../primitives/layout';

const VISIBLE_TICKET_COUNT = 3;
const TICKET_WIDTH = 90;

interface SavedTicketsProps {
  showIds: string[];
  onScanNext: () => void;
  onDone: () => void;
}

/** Between two tickets of a box of stubs: what has been saved so far, and the next step. */
export function SavedTickets({
  showIds,
  onScanNext,
  onDone,
}: SavedTicketsProps): ReactElement {
  const tickets = (
    <Row $gap="sm">
      {showIds.slice(-VISIBLE_TICKET_COUNT).map(showId => (
        <ShowTicket
          key={showId}
          showId={showId}
          width={showIds.length === 1 ? 124 : TICKET_WIDTH}
        />
      ))}
    </Row>
  );
  return (
    <EmptyState
      illustration={tickets}
      title={`${formatCount(showIds.length, 'ticket')} saved`}
      message="Scan the next one, or type it above."
    >
      <Button
        variant="filled"
        icon="line-scan"
        label="Scan the next ticket"
        onPress={onScanNext}
      />
      <Button variant="link" label="I’m done" onPress={onDone} />
    </EmptyState>
  );
}
