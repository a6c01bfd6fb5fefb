import type { NetworkStatus } from '../../platform/networkStatus';
import { deviceSettings } from '../preview/device/deviceSettings';

export const networkStatus: NetworkStatus = {
  subscribe(listener) {
    let { isAirplaneMode } = deviceSettings.get();
    listener(!isAirplaneMode);
    return deviceSettings.subscribe(() => {
      if (deviceSettings.get().isAirplaneMode !== isAirplaneMode) {
        isAirplaneMode = !isAirplaneMode;
        listener(!isAirplaneMode);
      }
    });
  },
};
