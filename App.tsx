import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AppConfig, PlatformAdapters } from './platform/adapters';
import { PlatformContext } from './platform/PlatformContext';

interface AppProps {
  platform: PlatformAdapters;
  config: AppConfig;
}

export function App({ platform }: AppProps): ReactElement {
  return (
    <PlatformContext value={platform}>
      <View />
    </PlatformContext>
  );
}
