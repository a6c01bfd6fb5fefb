import { useState, type ReactElement } from 'react';
import { formatCount } from '../../formatters/counts';
import {
  filterShows,
  isFilterActive,
  listFilterOptions,
  type ArchiveFilter,
} from '../../model/archive/archiveFilter';
import type { DiaryShow } from '../../model/show';
import { Chip, ChipBar } from '../../primitives/Chip';
import { OptionSheet, type SheetOption } from '../../primitives/OptionSheet';
import { useDisclosure } from '../../primitives/useDisclosure';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

interface ArchiveFilterBarProps {
  shows: readonly DiaryShow[];
  filter: ArchiveFilter;
  onChange: (filter: ArchiveFilter) => void;
}

export function ArchiveFilterBar(props: ArchiveFilterBarProps): ReactElement {
  return (
    <ChipBar>
      <Chip
        label="All"
        isSelected={!isFilterActive(props.filter)}
        onPress={() => props.onChange({})}
      />
      <FilterChip {...props} field="year" title="Year" />
      <FilterChip {...props} field="artistKey" title="Artist" />
      <FilterChip {...props} field="festivalEditionId" title="Festival" />
    </ChipBar>
  );
}

interface FilterChipProps extends ArchiveFilterBarProps {
  field: keyof ArchiveFilter;
  title: string;
}

function FilterChip({
  shows,
  filter,
  onChange,
  field,
  title,
}: FilterChipProps): ReactElement {
  const sheet = useDisclosure();
  // Listed on opening and kept afterwards, because iOS renders a sheet while it fades out.
  const [options, setOptions] = useState<SheetOption<string>[]>([]);
  const isSelected = filter[field] !== undefined;
  const selectedLabel =
    options.find(({ value }) => value === filter[field])?.label ?? title;

  /** Offers only the values that the other filters leave. */
  function openSheet(): void {
    setOptions(
      listFilterOptions(filterShows(shows, filter), field).map(option => ({
        ...option,
        detail: formatCount(option.showCount, 'show'),
      })),
    );
    sheet.onOpen();
  }

  return (
    <>
      {isSelected ? (
        <Chip
          isSelected
          label={selectedLabel}
          accessibilityLabel={`Remove the filter ${selectedLabel}`}
          trailingIcon="close"
          onPress={() => onChange({ ...filter, [field]: undefined })}
        />
      ) : (
        <Chip label={title} trailingIcon="chevron-down" onPress={openSheet} />
      )}
      <OptionSheet
        {...sheet}
        title={title}
        options={options}
        value={null}
        emptyMessage={
          field === 'festivalEditionId'
            ? 'No festivals here yet. Circle sets in the Festivals tab.'
            : undefined
        }
        searchLabel={
          field === 'artistKey' && options.length >= MIN_SEARCHABLE_OPTION_COUNT
            ? 'Search your artists'
            : undefined
        }
        onSelect={value => onChange({ ...filter, [field]: value })}
      />
    </>
  );
}
