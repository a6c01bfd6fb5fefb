import { renderInto } from '../renderInto';
import { Desktop } from './Desktop';
import './desktop.css';

export function renderDesktop(): void {
  renderInto('root', <Desktop />);
}
