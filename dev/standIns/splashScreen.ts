import type { SplashScreen } from '../../platform/splashScreen';
import { createObservable } from '../preview/device/createObservable';

export const isSplashVisible = createObservable(true);

export const splashScreen: SplashScreen = {
  hide: async () => isSplashVisible.set(false),
};
