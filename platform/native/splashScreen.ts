import { hide } from 'react-native-bootsplash';
import type { SplashScreen } from '../splashScreen';

export const splashScreen: SplashScreen = {
  hide: () => hide({ fade: true }),
};
