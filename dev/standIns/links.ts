import type { Links } from '../../platform/links';
import { LINK_PARAMETER } from '../preview/constants';

const initialUrl = new URLSearchParams(window.location.search).get(
  LINK_PARAMETER,
);
const listeners = new Set<(url: string) => void>();
const openedUrls: string[] = [];

export const links: Links = {
  getInitialUrl: async () => initialUrl,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async openUrl(url) {
    recordOpenedUrl(url);
    window.open(url, '_blank', 'noopener');
  },
};

/** Delivers a link to the running app. */
export function openLink(url: string): void {
  listeners.forEach(listener => listener(url));
}

export function recordOpenedUrl(url: string): void {
  openedUrls.push(url);
}

/** Returns the addresses that the app has opened outside itself. */
export function getOpenedUrls(): string[] {
  return openedUrls;
}
