import type { ReactElement, Ref } from 'react';
import type { TextInputInstance } from 'react-native';
import { MAX_LINE_LENGTH } from '../../../model/showQuery';
import { SearchField } from '../../../primitives/SearchField';
import type { ShowSearch } from './useShowSearch';

interface ShowSearchFieldProps {
  search: ShowSearch;
  ref?: Ref<TextInputInstance>;
}

export function ShowSearchField({
  search,
  ref,
}: ShowSearchFieldProps): ReactElement {
  return (
    <SearchField
      ref={ref}
      label="Artist and venue"
      placeholder="Who did you see, and where?"
      maxLength={MAX_LINE_LENGTH}
      error={
        search.text.length >= MAX_LINE_LENGTH
          ? `A search can be up to ${MAX_LINE_LENGTH} characters long.`
          : null
      }
      value={search.text}
      onChangeText={search.changeText}
      onSubmitEditing={search.submitText}
    />
  );
}
