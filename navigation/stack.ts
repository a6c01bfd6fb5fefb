import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParams } from '../screens/routeParams';

export const Stack = createNativeStackNavigator<RootStackParams>();

/**
 * Modals are cards that slide up. After a native modal, iOS would present
 * every later screen as a modal too.
 */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
