import type { ReactElement } from 'react';
import { ExportScreen } from '../../screens/imports/ExportScreen';
import { ImportDetailScreen } from '../../screens/imports/ImportDetailScreen';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import { SetlistFmImportScreen } from '../../screens/imports/SetlistFmImportScreen';
import { Stack } from '../stack';

export function renderImportScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="SetlistFmImport" component={SetlistFmImportScreen} />
      <Stack.Screen name="ImportDetail" component={ImportDetailScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
    </>
  );
}
