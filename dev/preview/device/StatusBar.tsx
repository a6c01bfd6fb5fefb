import type { ReactElement } from 'react';
import { useObservable } from './createObservable';
import { deviceSettings } from './deviceSettings';

// Code points in the Material Design Icons font.
const AIRPLANE = '\u{F001D}';
const BATTERY = '\u{F0079}';
const SIGNAL = '\u{F08BE}';
const WIFI = '\u{F05A9}';

export function StatusBar(): ReactElement {
  const { isAirplaneMode } = useObservable(deviceSettings);
  const icons = isAirplaneMode ? [AIRPLANE, BATTERY] : [SIGNAL, WIFI, BATTERY];
  // The text is CSS content, so that a test that looks for the app's text cannot match it.
  return <div className="status-bar" data-icons={icons.join('')} aria-hidden />;
}
