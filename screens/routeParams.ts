import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StorySubject } from '../model/share/story';
import type { FestivalFields, ShowFields } from '../model/show';
import type { FestivalRouteParams } from './festivals/routeParams';
import type { FriendRouteParams } from './friends/routeParams';
import type { ImportRouteParams } from './imports/routeParams';
import type { InviteRouteParams } from './invites/routeParams';
import type { LogRouteParams } from './log/routeParams';
import type { ProfileRouteParams } from './profile/routeParams';

/** The query of the link in the confirmation email. */
export interface ConfirmationLink {
  email: string;
  code: string;
}

export interface NewShowParams {
  /** The editor opens its details form when the artist or the date is missing. */
  prefill: Partial<ShowFields & FestivalFields>;
  /** Opens the details form even when prefill is complete. */
  isManual?: boolean;
  /** Adds "Save and log another", which returns to the Log tab. */
  canLogAnother?: boolean;
  /** The friend's show, when saving accepts its suggestion. */
  suggestedShowId?: string;
}

export type TabParams = {
  Archive: { printedShowId?: string } | undefined;
  Feed: undefined;
  Log: { savedShowId?: string } | undefined;
  Festivals: undefined;
  Profile: undefined;
};

type CoreRouteParams = {
  Welcome: Partial<ConfirmationLink> | undefined;
  Confirm: Partial<ConfirmationLink> | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ArchiveSearch: undefined;
  ShowList: { title: string; showIds: string[] };
  ShowDetail: { showId: string };
  ShowEditor: { showId: string } | NewShowParams;
  Photo: { photoKey: string | null; localPhotoName?: string | null };
  ShareImage: StorySubject;
};

export type RootStackParams = CoreRouteParams &
  LogRouteParams &
  FriendRouteParams &
  InviteRouteParams &
  FestivalRouteParams &
  ProfileRouteParams &
  ImportRouteParams;

export type StackScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<RootStackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
