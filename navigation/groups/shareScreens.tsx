import type { ReactElement } from 'react';

export function renderShareScreens(): ReactElement {
  return <></>;
}
