import type { ReactElement } from 'react';
import { Button } from '../../primitives/Button';
import { Column, Panel, WrappingRow } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { useDisclosure } from '../../primitives/useDisclosure';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session';
import { selectSettings, updateSettings } from '../../store/settings';
import { HandleSheet } from './HandleSheet';

/** Offers to replace the generated handle, until the user has answered once. */
export function HandlePrompt(): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const { hasSeenHandlePrompt } = useAppSelector(selectSettings);
  const handleSheet = useDisclosure();
  return (
    <>
      {user && !user.hasChosenHandle && !hasSeenHandlePrompt && (
        <Panel $gap="md">
          <Column $gap="xs">
            <Text variant="heading" role="heading">
              Put your name on the list
            </Text>
            <Text variant="detail" color="textSecondary">
              You’re @{user.handle} for now. Pick a handle your friends will
              recognize.
            </Text>
          </Column>
          <WrappingRow $gap="lg">
            <Button
              isCompact
              label="Choose a handle"
              onPress={handleSheet.onOpen}
            />
            <Button
              variant="link"
              label="Not now"
              onPress={() =>
                dispatch(updateSettings({ hasSeenHandlePrompt: true }))
              }
            />
          </WrappingRow>
        </Panel>
      )}
      <HandleSheet {...handleSheet} />
    </>
  );
}
