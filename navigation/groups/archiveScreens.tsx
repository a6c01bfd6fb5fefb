import type { ReactElement } from 'react';
import { ArchiveSearchScreen } from '../../screens/archive/ArchiveSearchScreen';
import { PhotoScreen } from '../../screens/archive/PhotoScreen';
import { ShowDetailScreen } from '../../screens/archive/ShowDetailScreen';
import { ShowListScreen } from '../../screens/archive/ShowListScreen';
import { ShowEditorScreen } from '../../screens/editor/ShowEditorScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export function renderArchiveScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="ArchiveSearch" component={ArchiveSearchScreen} />
      <Stack.Screen name="ShowList" component={ShowListScreen} />
      <Stack.Screen name="ShowDetail" component={ShowDetailScreen} />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="ShowEditor" component={ShowEditorScreen} />
        <Stack.Screen
          name="Photo"
          component={PhotoScreen}
          options={{ statusBarStyle: 'light' }}
        />
      </Stack.Group>
    </>
  );
}
