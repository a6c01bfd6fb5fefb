import type { ReactElement } from 'react';

export function renderLogScreens(): ReactElement {
  return <></>;
}
