import { App } from '../../../App';
import { standInAdapters } from '../../standIns/standInAdapters';
import { API_PATH } from '../constants';
import { renderInto } from '../renderInto';
import { deviceControls } from './deviceControls';
import { deviceSettings } from './deviceSettings';
import { emulateFontScale } from './emulateFontScale';
import { SystemLayer } from './SystemLayer';
import './phone.css';

export function renderPhone(): void {
  window.deviceControls = deviceControls;
  const { fontScale } = deviceSettings.get();
  if (fontScale !== 1) {
    emulateFontScale(fontScale);
  }
  const config = { apiUrl: `${window.location.origin}${API_PATH}` };
  renderInto('system', <SystemLayer />);
  renderInto('root', <App platform={standInAdapters} config={config} />);
}
