import type { ReactElement } from 'react';
import { useObservable } from '../device/createObservable';
import { deviceSettings, updateDeviceSettings } from '../device/deviceSettings';
import { Menu } from './Menu';

interface DeviceSettingsFormProps {
  onRestartRequired(): void;
}

export function DeviceSettingsForm({
  onRestartRequired,
}: DeviceSettingsFormProps): ReactElement {
  const settings = useObservable(deviceSettings);

  function setLargeText(isLarge: boolean): void {
    updateDeviceSettings({ fontScale: isLarge ? 2 : 1 });
    onRestartRequired();
  }

  return (
    <>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={settings.isAirplaneMode}
          onChange={event =>
            updateDeviceSettings({ isAirplaneMode: event.target.checked })
          }
        />
      </label>
      <label>
        Text at 200%
        <input
          type="checkbox"
          checked={settings.fontScale !== 1}
          onChange={event => setLargeText(event.target.checked)}
        />
      </label>
      <Menu
        label="Camera"
        options={['granted', 'denied', 'unavailable']}
        value={settings.cameraPermission}
        onChange={cameraPermission =>
          updateDeviceSettings({ cameraPermission })
        }
      />
      <Menu
        label="Photos"
        options={['granted', 'denied']}
        value={settings.photosPermission}
        onChange={photosPermission =>
          updateDeviceSettings({ photosPermission })
        }
      />
      <Menu
        label="Notifications"
        options={['undetermined', 'granted', 'denied']}
        value={settings.notificationPermission}
        onChange={notificationPermission =>
          updateDeviceSettings({ notificationPermission })
        }
      />
    </>
  );
}
