import { Linking } from 'react-native';
import type { Links } from '../links';

export const links: Links = {
  async getInitialUrl() {
    return (await Linking.getInitialURL()) ?? null;
  },

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
