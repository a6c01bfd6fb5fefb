import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            $isSelected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="detailMedium"
              color={isSelected ? 'background' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  border-radius: ${radius.control + 1}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  min-height: ${MIN_TARGET_SIZE + 2}px;
  padding: ${spacing.xs}px 0px;
  justify-content: center;
  border-radius: ${radius.control + 1}px;
  border-width: 3px;
  border-color: ${({ theme }) => theme.colors.surface};
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.textPrimary : 'transparent'};
`;
