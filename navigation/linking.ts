import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import type { RootStackParams } from '../screens/routeParams';

type LinkingConfig = LinkingOptions<RootStackParams>['config'];
type SessionStatus = 'signedOut' | 'awaitingCode' | 'signedIn';

const LINKING_CONFIGS: Record<SessionStatus, LinkingConfig> = {
  signedOut: { screens: { Welcome: 'confirm' } },
  awaitingCode: { screens: { Confirm: 'confirm' } },
  signedIn: {
    screens: {
      ShowDetail: 'shows/:showId',
      UserProfile: 'users/:userId',
      FollowList: 'follows/:list(requests)',
      Friends: 'friends',
    },
  },
};

const LINK_PREFIX = /^(houselights:\/\/|https?:\/\/[^/]+\/)/;

/** Returns undefined when url names no screen that exists in this session status. */
export function getLinkAction(
  url: string,
  status: SessionStatus,
): NavigationAction | undefined {
  const config = LINKING_CONFIGS[status];
  const state = getStateFromPath(url.replace(LINK_PREFIX, ''), config);
  return state && getActionFromState(state, config);
}
