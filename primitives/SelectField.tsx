import type { ReactElement } from 'react';
import { ErrorMessage } from './ErrorMessage';
import { Icon, type IconName } from './Icon';
import { Column, Fill } from './layout';
import { Text } from './Text';
import { FieldFrame } from './TextField';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  /** Read by screen readers. Put a SectionHeader above for a visible label. */
  label: string;
  value: string | null;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  error?: string | null;
}

/** Looks like a TextField and opens a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  onPress,
  icon,
  error,
}: SelectFieldProps): ReactElement {
  return (
    <Column $gap="sm">
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
      >
        <FieldFrame $borderColor={error ? 'danger' : 'border'}>
          {icon && <Icon name={icon} size={22} color="textSecondary" />}
          <Fill>
            <Text color={value === null ? 'textSecondary' : 'textPrimary'}>
              {value ?? placeholder}
            </Text>
          </Fill>
          <Icon name="menu-down" size={28} color="textSecondary" />
        </FieldFrame>
      </Touchable>
      {error ? <ErrorMessage message={error} /> : null}
    </Column>
  );
}
