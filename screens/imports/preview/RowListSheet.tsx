import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../../primitives/Button';
import { Divider, Fill, Row } from '../../../primitives/layout';
import { Sheet, type SheetProps } from '../../../primitives/Sheet';
import { Text } from '../../../primitives/Text';
import { spacing } from '../../../theme/tokens';

interface RowListSheetProps<Item> extends SheetProps {
  rows: Item[];
  describeRow: (row: Item) => { title: string; detail: string };
}

/** Lists rows of the source beside their line numbers. */
export function RowListSheet<Item extends { lineNumber: number | null }>({
  rows,
  describeRow,
  ...sheetProps
}: RowListSheetProps<Item>): ReactElement {
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <FlatList
        data={rows}
        initialNumToRender={14}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => {
          const { title, detail } = describeRow(item);
          return (
            <ListItem $gap="md" accessible>
              <Fill>
                <Text variant="bodyMedium">{title}</Text>
                {detail !== '' && <Text variant="caption">{detail}</Text>}
              </Fill>
              {item.lineNumber !== null && (
                <Text variant="mono" maxFontSizeMultiplier={1.2}>
                  Line {item.lineNumber}
                </Text>
              )}
            </ListItem>
          );
        }}
      />
      <Button label="Done" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const ListItem = styled(Row)`
  padding: ${spacing.sm}px 0px;
`;
