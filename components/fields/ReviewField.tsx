import type { ReactElement } from 'react';
import { formatCount } from '../../formatters/counts';
import { countCodePoints, MAX_REVIEW_LENGTH } from '../../model/show';
import { TextField } from '../../primitives/TextField';

interface ReviewFieldProps {
  review: string;
  onChange: (review: string) => void;
}

/** Text past the limit is kept and reported, so that a paste loses nothing. */
export function ReviewField({
  review,
  onChange,
}: ReviewFieldProps): ReactElement {
  const length = countCodePoints(review);
  const excess = length - MAX_REVIEW_LENGTH;
  return (
    <TextField
      label="Review"
      placeholder="What do you want to remember?"
      multiline
      scrollEnabled={false}
      hint={`${length} / ${MAX_REVIEW_LENGTH}`}
      error={
        excess > 0
          ? `That’s ${formatCount(excess, 'character')} too long.`
          : null
      }
      value={review}
      onChangeText={onChange}
    />
  );
}
