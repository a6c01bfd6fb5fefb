import type { ReactElement } from 'react';

export function renderFestivalScreens(): ReactElement {
  return <></>;
}
