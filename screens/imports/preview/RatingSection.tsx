import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ImportPreview, ImportRatingScale } from '../../../api/generated';
import { SectionHeader } from '../../../primitives/headers';
import { Column, WrappingRow } from '../../../primitives/layout';
import { SegmentedControl } from '../../../primitives/SegmentedControl';
import { Stars } from '../../../primitives/Stars';
import { Text } from '../../../primitives/Text';

const SCALES: ImportRatingScale[] = [4, 5, 10, 20, 100];

interface RatingSectionProps {
  rating: NonNullable<ImportPreview['rating']>;
  onChange: (scale: ImportRatingScale) => void;
}

/** The file's scale, and the stars that its ratings become. */
export function RatingSection({
  rating,
  onChange,
}: RatingSectionProps): ReactElement {
  return (
    <Column $gap="sm">
      <SectionHeader title="Your ratings are out of" />
      <SegmentedControl
        label="Rating scale"
        value={rating.scale}
        options={SCALES.map(value => ({ value, label: String(value) }))}
        onChange={onChange}
      />
      <WrappingRow $gap="sm">
        {rating.mappings.map(({ stars, lowest, highest }) => {
          const range = lowest === highest ? lowest : `${lowest}–${highest}`;
          return (
            <Mapping
              key={stars}
              accessible
              aria-label={`${range} becomes ${stars} of 4 stars`}
            >
              <Text variant="mono" color="textPrimary">
                {range}
              </Text>
              <Stars count={stars} size={15} />
            </Mapping>
          );
        })}
      </WrappingRow>
    </Column>
  );
}

const Mapping = styled(Column)`
  flex-grow: 1;
  align-items: center;
`;
