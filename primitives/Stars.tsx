import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './layout';

export const STAR_VALUES = [1, 2, 3, 4] as const;

/** A read-only rating. */
export function Stars({
  count,
  size = 18,
}: {
  count: number;
  size?: number;
}): ReactElement {
  return (
    <Row accessible role="img" aria-label={`${count} of 4 stars`}>
      {STAR_VALUES.map(value => (
        <Icon
          key={value}
          name={value <= count ? 'star' : 'star-outline'}
          size={size}
          color="rating"
        />
      ))}
    </Row>
  );
}
