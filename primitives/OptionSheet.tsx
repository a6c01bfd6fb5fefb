import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { normalizeName } from '../model/names';
import { Icon } from './Icon';
import { Row } from './layout';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import type { Option } from './SegmentedControl';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

export interface SheetOption<Value> extends Option<Value> {
  /** Stands at the right end of the row, such as a count. */
  detail?: string;
}

interface OptionListProps<Value> {
  options: SheetOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  /** Adds a search field with this label. */
  searchLabel?: string;
  emptyMessage?: string;
}

/** Chooses one of any number of options, and closes. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  searchLabel,
  emptyMessage,
  ...sheetProps
}: OptionListProps<Value> & SheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <OptionList
        options={options}
        value={value}
        searchLabel={searchLabel}
        emptyMessage={emptyMessage}
        onSelect={selectedValue => {
          sheetProps.onClose();
          onSelect(selectedValue);
        }}
      />
    </Sheet>
  );
}

function OptionList<Value extends string | number>({
  options,
  value,
  onSelect,
  searchLabel,
  emptyMessage = 'Nothing matches that.',
}: OptionListProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const queryKey = normalizeName(query);
  const matchingOptions = queryKey
    ? options.filter(option => normalizeName(option.label).includes(queryKey))
    : options;
  return (
    <>
      {searchLabel !== undefined && (
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <FlatList
        role="radiogroup"
        data={matchingOptions}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyExtractor={option => String(option.value)}
        ListEmptyComponent={<Text color="textSecondary">{emptyMessage}</Text>}
        renderItem={({ item, index }) => (
          <ListRow
            role="radio"
            aria-checked={item.value === value}
            title={item.label}
            hasDivider={index < matchingOptions.length - 1}
            onPress={() => onSelect(item.value)}
            trailing={
              <Row $gap="sm">
                {item.value === value && <Icon name="check" color="accent" />}
                <Text variant="caption" maxFontSizeMultiplier={1.2}>
                  {item.detail}
                </Text>
              </Row>
            }
          />
        )}
      />
    </>
  );
}
