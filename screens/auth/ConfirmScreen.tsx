import { useEffect, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';
import { useSectionScroll } from '../../components/fields/useSectionScroll';
import { PendingInviteCard } from '../../components/friends/PendingInviteCard';
import { StackHeader } from '../../primitives/headers';
import { Column } from '../../primitives/layout';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { Text, TextSpan } from '../../primitives/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { cancelConfirmation, selectSession } from '../../store/session';
import type { StackScreenProps } from '../routeParams';
import { CodeForm } from './CodeForm';
import { LinkSignInSheet } from './LinkSignInSheet';

export function ConfirmScreen({
  route,
  navigation,
}: StackScreenProps<'Confirm'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const formScroll = useSectionScroll({ isPinned: true });

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dispatch(cancelConfirmation());
        return true;
      },
    );
    return () => subscription.remove();
  }, [dispatch]);

  if (session.status !== 'awaitingCode') {
    return null;
  }
  const link = route.params ?? {};
  const isOwnLink = link.email?.toLowerCase() === session.email.toLowerCase();
  return (
    <Screen>
      <StackHeader onBack={() => dispatch(cancelConfirmation())} />
      <ScrollContent {...formScroll.scrollViewProps}>
        <Column $gap="sm">
          <Text variant="screenTitle" role="heading">
            Check your email
          </Text>
          <Text color="textSecondary">
            We sent a 6-digit code to{' '}
            <TextSpan $color="textPrimary">{session.email}</TextSpan>. It works
            for 15 minutes.
          </Text>
        </Column>
        <View onLayout={formScroll.measureSection}>
          <CodeForm
            email={session.email}
            sentAtMs={Date.parse(session.sentAt)}
            linkCode={isOwnLink ? link.code : undefined}
          />
        </View>
        <PendingInviteCard />
      </ScrollContent>
      {link.email && link.code && !isOwnLink ? (
        <LinkSignInSheet
          email={link.email}
          code={link.code}
          onClose={() => navigation.setParams({ code: undefined })}
        />
      ) : null}
    </Screen>
  );
}
