import type { ReactElement } from 'react';
import type { ImportPreview } from '../../../api/generated';
import { ListRow } from '../../../primitives/ListRow';
import { OptionSheet } from '../../../primitives/OptionSheet';
import { useDisclosure } from '../../../primitives/useDisclosure';

interface WorksheetRowProps {
  sheets: NonNullable<ImportPreview['sheets']>;
  onChange: (sheetIndex: number) => void;
}

export function WorksheetRow({
  sheets: { names, index },
  onChange,
}: WorksheetRowProps): ReactElement {
  const picker = useDisclosure();
  return (
    <>
      <ListRow
        icon="table-multiple"
        title={`Sheet ${index + 1} of ${names.length}: ${names[index]}`}
        subtitle="One sheet is imported at a time"
        onPress={picker.onOpen}
      />
      <OptionSheet
        {...picker}
        title="Which sheet?"
        options={names.map((label, value) => ({ label, value }))}
        value={index}
        onSelect={onChange}
      />
    </>
  );
}
