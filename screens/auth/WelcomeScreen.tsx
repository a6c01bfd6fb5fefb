import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import styled from 'styled-components/native';
import { useSectionScroll } from '../../components/fields/useSectionScroll';
import { PasteInviteLink } from '../../components/friends/PasteInviteLink';
import { PendingInviteCard } from '../../components/friends/PendingInviteCard';
import { WelcomeTickets } from '../../components/ticket/illustrations';
import { Banner } from '../../primitives/Banner';
import { Column, Inset } from '../../primitives/layout';
import { Footer, Screen } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { Wordmark } from '../../primitives/Wordmark';
import { useAppSelector } from '../../store/hooks';
import { selectPendingInviteToken } from '../../store/invites';
import { selectSession } from '../../store/session';
import { spacing } from '../../theme/tokens';
import type { StackScreenProps } from '../routeParams';
import { EmailForm } from './EmailForm';
import { LinkSignInSheet } from './LinkSignInSheet';

export function WelcomeScreen({
  route,
  navigation,
}: StackScreenProps<'Welcome'>): ReactElement {
  const session = useAppSelector(selectSession);
  const { width, height } = useWindowDimensions();
  // The invite's card needs the room.
  const heroRatio = useAppSelector(selectPendingInviteToken) ? 0.36 : 0.47;
  const hasExpired = session.status === 'signedOut' && session.hasExpired;

  const formScroll = useSectionScroll({ isPinned: true });

  return (
    <Screen>
      <ScrollView
        {...formScroll.scrollViewProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Hero $gap="md">
          <WelcomeTickets width={Math.min(width, height * heroRatio)} />
          <Column>
            <Wordmark size={Math.min(52, height * 0.07)} />
            <Text color="textSecondary" align="center">
              Every show you’ve been to,{'\n'}kept as a ticket.
            </Text>
          </Column>
        </Hero>
        <InviteArea>
          <PendingInviteCard />
        </InviteArea>
        <View onLayout={formScroll.measureSection}>
          <Footer>
            {hasExpired && (
              <Banner
                icon="lock-outline"
                message="You were signed out. Sign in again and your shows will be waiting."
              />
            )}
            <EmailForm />
            <PasteInviteLink />
          </Footer>
        </View>
      </ScrollView>
      {route.params?.email && route.params.code ? (
        <LinkSignInSheet
          email={route.params.email}
          code={route.params.code}
          onClose={() => navigation.setParams({ code: undefined })}
        />
      ) : null}
    </Screen>
  );
}

const Hero = styled(Column)`
  align-items: center;
  overflow: hidden;
  padding: ${spacing.md}px 0px ${spacing.lg}px;
`;

const InviteArea = styled(Inset)`
  flex-grow: 1;
`;

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
