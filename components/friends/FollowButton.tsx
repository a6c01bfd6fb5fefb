import { useEffect, useState, type ReactElement } from 'react';
import {
  useFollowUserMutation,
  useUnfollowUserMutation,
  type FollowState,
  type UserSummary,
} from '../../api/generated';
import { Button } from '../../primitives/Button';
import { useToastedAction } from './useToastedAction';

const LABELS: Record<FollowState, string> = {
  none: 'Follow',
  requested: 'Requested',
  accepted: 'Following',
};

interface FollowButtonProps {
  user: UserSummary;
  /** Makes it the screen's main button. */
  isProminent?: boolean;
}

/** Changes at once when pressed, and changes back if the server refuses. */
export function FollowButton({
  user,
  isProminent = false,
}: FollowButtonProps): ReactElement {
  const [followUser] = useFollowUserMutation();
  const [unfollowUser] = useUnfollowUserMutation();
  // Stands in for user.outgoingFollow until the list has been reloaded.
  const [expectedState, setExpectedState] = useState<FollowState | null>(null);
  useEffect(() => setExpectedState(null), [user.id, user.outgoingFollow]);
  const state = expectedState ?? user.outgoingFollow;

  const toggleFollow = useToastedAction(async () => {
    const userId = user.id;
    try {
      if (state === 'none') {
        setExpectedState('accepted');
        const { outgoingFollow } = await followUser({ userId }).unwrap();
        setExpectedState(outgoingFollow);
      } else {
        setExpectedState('none');
        await unfollowUser({ userId }).unwrap();
      }
    } catch (error) {
      setExpectedState(state);
      throw error;
    }
  });

  const canFollowBack = state === 'none' && user.incomingFollow === 'accepted';
  const label = canFollowBack ? 'Follow back' : LABELS[state];
  const followVariant = isProminent ? 'filled' : 'outlined';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} @${user.handle}`}
      variant={state === 'none' ? followVariant : 'neutral'}
      isCompact={!isProminent}
      onPress={toggleFollow.run}
    />
  );
}
