import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { ClaimedInvite } from '../../api/generated';
import { InviteTicket } from '../../components/invites/InviteTicket';
import { ErrorState } from '../../components/states/ErrorState';
import { TicketOutline } from '../../components/ticket/illustrations';
import { getInviteRefusal } from '../../model/invites/inviteRefusal';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { StackHeader } from '../../primitives/headers';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { Skeleton } from '../../primitives/Skeleton';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { claimInvite } from '../../store/invites';
import type { StackScreenProps } from '../routeParams';
import { ClaimResult } from './ClaimResult';

export function ClaimInviteScreen({
  route,
  navigation,
}: StackScreenProps<'ClaimInvite'>): ReactElement {
  const { token } = route.params;
  return (
    <Screen>
      <StackHeader isModal />
      <Claim key={token} token={token} onClose={() => navigation.goBack()} />
    </Screen>
  );
}

interface ClaimProps {
  token: string;
  onClose: () => void;
}

function Claim({ token, onClose }: ClaimProps): ReactElement {
  const dispatch = useAppDispatch();
  const [invite, setInvite] = useState<ClaimedInvite | null>(null);
  const claim = useAsyncAction(async () =>
    setInvite(await dispatch(claimInvite(token))),
  );
  const startClaim = useEffectEvent(claim.run);
  useEffect(() => {
    startClaim();
  }, []);

  if (invite) {
    return <ClaimResult invite={invite} />;
  }
  const refusal = getInviteRefusal(claim.error);
  if (refusal) {
    return (
      <ScrollContent>
        <EmptyState illustration={<TicketOutline />} {...refusal}>
          <Button label="OK" onPress={onClose} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      {claim.error === null ? (
        <EmptyState
          title="Opening your invite…"
          illustration={
            <Skeleton label="Loading the ticket">
              <InviteTicket />
            </Skeleton>
          }
        />
      ) : (
        <ErrorState
          title="Couldn’t open your invite"
          error={claim.error}
          onRetry={claim.run}
        />
      )}
    </ScrollContent>
  );
}
