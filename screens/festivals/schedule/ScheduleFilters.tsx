import type { ReactElement } from 'react';
import { DaySelector } from '../../../components/festivals/DaySelector';
import { Chip, ChipBar } from '../../../primitives/Chip';
import { Column, Inset } from '../../../primitives/layout';
import { OptionSheet } from '../../../primitives/OptionSheet';
import { SearchField } from '../../../primitives/SearchField';
import { useDisclosure } from '../../../primitives/useDisclosure';
import type { FilteredSchedule } from './useScheduleFilter';

const ALL_STAGES = { value: '', label: 'All stages' };
const MIN_SEARCHABLE_STAGE_COUNT = 10;

export function ScheduleFilters({
  filter,
  changeFilter,
  dates,
  stages,
}: FilteredSchedule): ReactElement {
  const stageSheet = useDisclosure();
  if (filter.searchText !== null) {
    return (
      <Inset>
        <SearchField
          autoFocus
          label="Search artists"
          maxLength={300}
          value={filter.searchText}
          onChangeText={searchText => changeFilter({ searchText })}
        />
      </Inset>
    );
  }

  const hasStageFilters = stages.length > 1 && !filter.isMySets;
  return (
    <Column $gap="xs">
      {dates.length > 1 && (
        <Inset>
          <DaySelector
            dates={dates}
            date={filter.isMySets ? '' : filter.date}
            onChange={date => changeFilter({ date, isMySets: false })}
          />
        </Inset>
      )}
      <ChipBar>
        <Chip
          icon="check-circle-outline"
          label="My sets"
          isSelected={filter.isMySets}
          onPress={() => changeFilter({ isMySets: !filter.isMySets })}
        />
        {hasStageFilters && (
          <>
            <Chip
              icon="clock-outline"
              label="By time"
              isSelected={filter.isByTime}
              onPress={() => changeFilter({ isByTime: !filter.isByTime })}
            />
            <Chip
              label={filter.stage ?? ALL_STAGES.label}
              trailingIcon="menu-down"
              isSelected={filter.stage !== null}
              onPress={stageSheet.onOpen}
            />
          </>
        )}
      </ChipBar>
      <OptionSheet
        {...stageSheet}
        title="Stage"
        searchLabel={
          stages.length >= MIN_SEARCHABLE_STAGE_COUNT
            ? 'Search stages'
            : undefined
        }
        options={[
          ALL_STAGES,
          ...stages.map(stage => ({ value: stage, label: stage })),
        ]}
        value={filter.stage ?? ALL_STAGES.value}
        onSelect={stage => changeFilter({ stage: stage || null })}
      />
    </Column>
  );
}
