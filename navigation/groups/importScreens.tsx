import type { ReactElement } from 'react';

export function renderImportScreens(): ReactElement {
  return <></>;
}
