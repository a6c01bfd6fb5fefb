import { useRef, useState, type ReactElement } from 'react';
import { INBOX_PATH } from '../constants';
import { DeviceSettingsForm } from './DeviceSettingsForm';
import { Menu } from './Menu';

const SCREEN_SIZES = ['390 × 844', '320 × 568', '430 × 932'] as const;

/** The phone in a frame, beside its controls. The iframe gives the app a window of the phone's size. */
export function Desktop(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [screenSize, setScreenSize] = useState<string>(SCREEN_SIZES[0]);
  const [width, height] = screenSize.split(' × ');

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.replace('/');
  }

  function openLink(form: FormData): void {
    const url = String(form.get('url')).trim();
    frameRef.current?.contentWindow?.deviceControls.openLink(url);
  }

  return (
    <main className="desktop">
      <iframe
        key={screenSize}
        ref={frameRef}
        className="phone-frame"
        title="Phone"
        src={`/${window.location.search}`}
        width={width}
        height={height}
      />
      <aside className="control-panel">
        <h1>Houselights</h1>
        <p>
          The phone app, with stand-ins for the device. Sign-in codes arrive in
          the{' '}
          <a href={INBOX_PATH} target="_blank">
            inbox
          </a>
          .
        </p>
        <div className="control-group">
          <Menu
            label="Screen"
            options={SCREEN_SIZES}
            value={screenSize}
            onChange={setScreenSize}
          />
          <DeviceSettingsForm onRestartRequired={restartApp} />
        </div>
        <form className="link-form" action={openLink}>
          <input
            name="url"
            aria-label="Link"
            placeholder="houselights://"
            required
          />
          <button>Open</button>
        </form>
        <button onClick={restartApp}>Restart the app</button>
      </aside>
    </main>
  );
}
