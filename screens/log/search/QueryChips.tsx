import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatCalendarDate } from '../../../formatters/dates';
import {
  editQuery,
  getFieldText,
  type QueryField,
} from '../../../model/query/editQuery';
import { MAX_LINE_LENGTH, type ShowQuery } from '../../../model/showQuery';
import { Button } from '../../../primitives/Button';
import { Chip, ChipBar } from '../../../primitives/Chip';
import type { IconName } from '../../../primitives/Icon';
import { Column } from '../../../primitives/layout';
import { Sheet } from '../../../primitives/Sheet';
import { TextField } from '../../../primitives/TextField';
import { spacing } from '../../../theme/tokens';

interface FieldOption {
  field: QueryField;
  label: string;
  question: string;
  icon: IconName;
  placeholder: string;
}

const FIELD_OPTIONS: FieldOption[] = [
  {
    field: 'artistName',
    label: 'Artist',
    question: 'Who played?',
    icon: 'microphone-variant',
    placeholder: 'The artist’s name',
  },
  {
    field: 'venueName',
    label: 'Venue',
    question: 'Where was it?',
    icon: 'map-marker-outline',
    placeholder: 'Part of the name is enough',
  },
  {
    field: 'when',
    label: 'Date',
    question: 'When was it?',
    icon: 'calendar-blank-outline',
    placeholder: '2022, Sep 2022 or 14 Sep 2022',
  },
  {
    field: 'cityName',
    label: 'City',
    question: 'In which city?',
    icon: 'city-variant-outline',
    placeholder: 'The city’s name',
  },
];

interface QueryChipsProps {
  query: ShowQuery;
  onChange: (queries: ShowQuery[]) => void;
}

/** Shows how the line was read. Each part can be corrected, added or removed. */
export function QueryChips({ query, onChange }: QueryChipsProps): ReactElement {
  const [editedOption, setEditedOption] = useState<FieldOption | null>(null);
  const filledOptions = FIELD_OPTIONS.filter(({ field }) =>
    getFieldText(query, field),
  );
  const emptyOptions = FIELD_OPTIONS.filter(
    option => !filledOptions.includes(option),
  );
  return (
    <FullWidth>
      <ChipBar>
        {filledOptions.map(option => (
          <Chip
            key={option.field}
            icon={option.icon}
            label={getFieldText(query, option.field)}
            accessibilityLabel={`${option.label}: ${getFieldText(query, option.field)}`}
            onPress={() => setEditedOption(option)}
          />
        ))}
        {emptyOptions.map(option => (
          <Chip
            key={option.field}
            icon="plus"
            color="textSecondary"
            label={option.label}
            accessibilityLabel={`Add ${option.label.toLowerCase()}`}
            onPress={() => setEditedOption(option)}
          />
        ))}
      </ChipBar>
      {editedOption && (
        <FieldSheet
          option={editedOption}
          query={query}
          onChange={onChange}
          onClose={() => setEditedOption(null)}
        />
      )}
    </FullWidth>
  );
}

function FieldSheet({
  option,
  query,
  onChange,
  onClose,
}: QueryChipsProps & {
  option: FieldOption;
  onClose: () => void;
}): ReactElement {
  const initialText = getFieldText(query, option.field);
  const [text, setText] = useState(initialText);
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function applyText(value: string): void {
    const queries = editQuery(
      query,
      option.field,
      value,
      formatCalendarDate(new Date()),
    );
    if (queries === null) {
      setRejectedText(value);
      return;
    }
    onClose();
    onChange(queries);
  }

  return (
    <Sheet isOpen title={option.question} onClose={onClose}>
      <TextField
        autoFocus
        isLabelHidden
        autoCorrect={false}
        label={option.label}
        icon={option.icon}
        placeholder={option.placeholder}
        maxLength={MAX_LINE_LENGTH}
        returnKeyType="search"
        value={text}
        error={
          text === rejectedText
            ? 'Try a past year or date, like 2022 or 14 Sep 2022.'
            : null
        }
        onChangeText={setText}
        onSubmitEditing={() => applyText(text)}
      />
      <Column $gap="xs">
        <Button
          variant="filled"
          label="Search again"
          onPress={() => applyText(text)}
        />
        {initialText !== '' && (
          <Button
            variant="link"
            label="Search without it"
            onPress={() => applyText('')}
          />
        )}
      </Column>
    </Sheet>
  );
}

const FullWidth = styled.View`
  margin: 0px -${spacing.lg}px;
`;
