import type { ReactElement } from 'react';

export function renderFriendScreens(): ReactElement {
  return <></>;
}
