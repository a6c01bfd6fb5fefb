import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { formatCount } from '../../formatters/counts';
import { SectionHeader } from '../../primitives/headers';
import { Icon } from '../../primitives/Icon';
import { Row } from '../../primitives/layout';
import { STAR_VALUES } from '../../primitives/Stars';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { MIN_TARGET_SIZE } from '../../theme/tokens';

interface RatingFieldProps {
  stars: number | null;
  onChange: (stars: number | null) => void;
}

/** Pressing the current rating clears it. */
export function RatingField({
  stars,
  onChange,
}: RatingFieldProps): ReactElement {
  return (
    <View>
      <SectionHeader title="Rating">
        {stars !== null && (
          <Touchable
            aria-label="Clear rating"
            hitSlop={14}
            onPress={() => onChange(null)}
          >
            <Text variant="caption">Clear</Text>
          </Touchable>
        )}
      </SectionHeader>
      <StarRow role="radiogroup" aria-label="Rating">
        {STAR_VALUES.map(value => {
          const isFilled = value <= (stars ?? 0);
          return (
            <StarButton
              key={value}
              role="radio"
              aria-label={formatCount(value, 'star')}
              aria-checked={value === stars}
              onPress={() => onChange(value === stars ? null : value)}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={42}
                color={isFilled ? 'rating' : 'textSecondary'}
              />
            </StarButton>
          );
        })}
      </StarRow>
    </View>
  );
}

const StarRow = styled(Row)`
  margin-left: -4px;
`;

const StarButton = styled(Touchable)`
  flex: 1;
  min-width: ${MIN_TARGET_SIZE}px;
  max-width: 50px;
  height: ${MIN_TARGET_SIZE}px;
  justify-content: center;
`;
