import { createContext, useContext } from 'react';
import type { PlatformAdapters } from './adapters';

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const platform = useContext(PlatformContext);
  if (platform === null) {
    throw new Error('usePlatform must be called inside PlatformContext');
  }
  return platform;
}
