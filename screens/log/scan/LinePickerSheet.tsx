import { useState, type ReactElement } from 'react';
import { formatCalendarDate } from '../../../formatters/dates';
import { normalizeName } from '../../../model/names';
import {
  editQuery,
  getFieldText,
  type QueryField,
} from '../../../model/query/editQuery';
import { repairDateText } from '../../../model/scan/repairText';
import type { ShowQuery } from '../../../model/showQuery';
import { Icon } from '../../../primitives/Icon';
import { Column } from '../../../primitives/layout';
import { ListRow } from '../../../primitives/ListRow';
import {
  SegmentedControl,
  type Option,
} from '../../../primitives/SegmentedControl';
import { Sheet } from '../../../primitives/Sheet';
import { Text } from '../../../primitives/Text';

const FIELD_OPTIONS: Option<QueryField>[] = [
  { value: 'artistName', label: 'Artist' },
  { value: 'venueName', label: 'Venue' },
  { value: 'when', label: 'Date' },
];

interface LinePickerSheetProps {
  lines: string[];
  query: ShowQuery;
  onChange: (queries: ShowQuery[]) => void;
  onClose: () => void;
}

export function LinePickerSheet({
  lines,
  query,
  onChange,
  onClose,
}: LinePickerSheetProps): ReactElement {
  const [field, setField] = useState<QueryField>('artistName');
  const today = formatCalendarDate(new Date());
  const currentKey = normalizeName(getFieldText(query, field));
  const choices = lines.flatMap(line => {
    const queries = editQuery(
      query,
      field,
      field === 'when' ? repairDateText(line) : line,
      today,
    );
    const isCurrent = queries?.some(
      other => normalizeName(getFieldText(other, field)) === currentKey,
    );
    return queries ? [{ line, queries, isCurrent }] : [];
  });

  function selectQueries(queries: ShowQuery[]): void {
    onClose();
    onChange(queries);
  }

  return (
    <Sheet
      isOpen
      title="Pick the right line"
      message="Only the line you pick is used to search."
      onClose={onClose}
    >
      <SegmentedControl
        label="What to correct"
        options={FIELD_OPTIONS}
        value={field}
        onChange={setField}
      />
      {choices.length === 0 && (
        <Text color="textSecondary">
          There’s no readable date on this scan. Close this and tap Date to type
          one.
        </Text>
      )}
      <Column>
        {choices.map(({ line, queries, isCurrent }, index) => (
          <ListRow
            key={line}
            role="radio"
            aria-checked={isCurrent}
            title={line}
            trailing={isCurrent ? <Icon name="check" color="accent" /> : null}
            hasDivider={index < choices.length - 1}
            onPress={() => selectQueries(queries)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
