import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

/** The error beside a field or a button. */
export function ErrorMessage({ message }: { message: string }): ReactElement {
  return (
    <Row $gap="sm" role="alert" aria-live="assertive">
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Text variant="detail" color="danger">
        {message}
      </Text>
    </Row>
  );
}
