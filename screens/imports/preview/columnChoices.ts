import type {
  ImportColumn,
  ImportColumnField,
  ImportOptions,
} from '../../../api/generated';

/** Gives field to the column at index. Only supporting artists can come from several columns. */
export function assignColumn(
  columns: ImportColumn[],
  index: number,
  field: ImportColumnField | null,
): ImportOptions['columns'] {
  return columns.flatMap(column => {
    const isReplaced = column.field === field && field !== 'supportingArtists';
    const nextField =
      column.index === index ? field : isReplaced ? null : column.field;
    return nextField ? [{ index: column.index, field: nextField }] : [];
  });
}

/** A column without a header goes by its spreadsheet letter. */
export function formatColumnName({ header, index }: ImportColumn): string {
  return header || `Column ${formatColumnLetters(index)}`;
}

function formatColumnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26
    ? letter
    : formatColumnLetters(Math.floor(index / 26) - 1) + letter;
}

/** Shows the user's choices at once, before the preview that reflects them has loaded. */
export function applyColumnChoices(
  columns: ImportColumn[],
  choices: ImportOptions['columns'],
): ImportColumn[] {
  return choices
    ? columns.map(column => ({
        ...column,
        field:
          choices.find(choice => choice.index === column.index)?.field ?? null,
      }))
    : columns;
}
