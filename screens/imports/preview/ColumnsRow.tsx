import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import type {
  ImportColumn,
  ImportColumnField,
  ImportOptions,
} from '../../../api/generated';
import { Button } from '../../../primitives/Button';
import { Icon } from '../../../primitives/Icon';
import { Row } from '../../../primitives/layout';
import { ListRow } from '../../../primitives/ListRow';
import { Sheet } from '../../../primitives/Sheet';
import { Text } from '../../../primitives/Text';
import { useDisclosure } from '../../../primitives/useDisclosure';
import { FIELD_LABELS } from '../importText';
import { assignColumn, formatColumnName } from './columnChoices';

const FIELDS = Object.keys(FIELD_LABELS) as ImportColumnField[];

interface ColumnsRowProps {
  columns: ImportColumn[];
  onChange: (columns: ImportOptions['columns']) => void;
}

/** Names the detected columns, and opens the sheet that changes them. */
export function ColumnsRow({
  columns,
  onChange,
}: ColumnsRowProps): ReactElement {
  const sheet = useDisclosure();
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);
  const usedFields = FIELDS.filter(field =>
    columns.some(column => column.field === field),
  );

  function selectField(
    column: ImportColumn,
    field: ImportColumnField | null,
  ): void {
    onChange(assignColumn(columns, column.index, field));
    setEditedColumn(null);
  }

  return (
    <>
      <ListRow
        icon="table-column"
        title="Columns"
        subtitle={usedFields.map(formatField).join(' · ') || 'None recognized'}
        onPress={sheet.onOpen}
      />
      <Sheet
        isOpen={sheet.isOpen}
        isScrollable={false}
        title={
          editedColumn
            ? `What’s in “${formatColumnName(editedColumn)}”?`
            : 'Columns'
        }
        message={
          editedColumn
            ? describeSample(editedColumn)
            : 'Tap a column to change what it becomes.'
        }
        onClose={editedColumn ? () => setEditedColumn(null) : sheet.onClose}
      >
        {editedColumn ? (
          <FieldList
            value={editedColumn.field}
            onSelect={field => selectField(editedColumn, field)}
          />
        ) : (
          <>
            <ColumnList columns={columns} onSelect={setEditedColumn} />
            <Button label="Done" onPress={sheet.onClose} />
          </>
        )}
      </Sheet>
    </>
  );
}

function ColumnList({
  columns,
  onSelect,
}: {
  columns: ImportColumn[];
  onSelect: (column: ImportColumn) => void;
}): ReactElement {
  return (
    <FlatList
      data={columns}
      initialNumToRender={14}
      keyExtractor={column => String(column.index)}
      renderItem={({ item: column, index }) => (
        <ListRow
          title={formatColumnName(column)}
          subtitle={column.sample}
          aria-label={`${formatColumnName(column)}: ${formatField(column.field)}`}
          hasDivider={index < columns.length - 1}
          onPress={() => onSelect(column)}
          trailing={
            <FieldChoice>
              <Text
                variant="detailBold"
                align="right"
                color={column.field ? 'accent' : 'textSecondary'}
              >
                {formatField(column.field)}
              </Text>
              <Icon name="menu-down" color="textSecondary" />
            </FieldChoice>
          }
        />
      )}
    />
  );
}

function FieldList({
  value,
  onSelect,
}: {
  value: ImportColumnField | null;
  onSelect: (field: ImportColumnField | null) => void;
}): ReactElement {
  return (
    <FlatList
      role="radiogroup"
      data={[null, ...FIELDS]}
      initialNumToRender={FIELDS.length + 1}
      keyExtractor={formatField}
      renderItem={({ item: field }) => (
        <ListRow
          role="radio"
          aria-checked={field === value}
          title={formatField(field)}
          trailing={
            field === value ? <Icon name="check" color="accent" /> : null
          }
          onPress={() => onSelect(field)}
        />
      )}
    />
  );
}

function describeSample({ sample }: ImportColumn): string {
  return sample ? `It starts with “${sample}”.` : 'It’s empty.';
}

function formatField(field: ImportColumnField | null): string {
  return field ? FIELD_LABELS[field] : 'Not imported';
}

const FieldChoice = styled(Row)`
  max-width: 50%;
`;
