import type { ReactElement } from 'react';
import { useListTimeZonesQuery } from '../../../api/generated';
import { DateField } from '../../../components/fields/DateField';
import { formatError } from '../../../formatters/errors';
import { formatTimeZone } from '../../../formatters/festivals';
import type {
  FestivalDraft,
  FestivalDraftErrors,
} from '../../../model/festivals/festivalDraft';
import { SectionHeader } from '../../../primitives/headers';
import { Column } from '../../../primitives/layout';
import { OptionSheet } from '../../../primitives/OptionSheet';
import { SelectField } from '../../../primitives/SelectField';
import { TextField } from '../../../primitives/TextField';
import { useDisclosure } from '../../../primitives/useDisclosure';
import { getPhoneTimeZone } from '../../../store/festivals/lineUps';

export interface DraftFieldProps {
  draft: FestivalDraft;
  errors: FestivalDraftErrors;
  onChange: (changes: Partial<FestivalDraft>) => void;
}

export function FestivalFields({
  draft,
  errors,
  onChange,
}: DraftFieldProps): ReactElement {
  const timeZoneSheet = useDisclosure();
  const timeZones = useListTimeZonesQuery();
  const timeZone = draft.timeZone ?? getPhoneTimeZone();
  return (
    <>
      <TextField
        label="Festival"
        autoCapitalize="words"
        value={draft.name}
        error={errors.name}
        onChangeText={name => onChange({ name })}
      />
      <TextField
        label="City"
        autoCapitalize="words"
        value={draft.city}
        error={errors.city}
        onChangeText={city => onChange({ city })}
      />
      <VenueField draft={draft} errors={errors} onChange={onChange} />
      <Column $gap="sm">
        <SectionHeader title="First day" />
        <DateField
          label="First day"
          date={draft.startDate}
          error={errors.startDate}
          onChange={startDate =>
            onChange({
              startDate,
              endDate:
                draft.endDate < startDate && draft.source !== 'file'
                  ? startDate
                  : draft.endDate,
            })
          }
        />
      </Column>
      <Column $gap="sm">
        <SectionHeader title="Last day" />
        <DateField
          label="Last day"
          date={draft.endDate}
          error={errors.endDate}
          onChange={endDate => onChange({ endDate })}
        />
      </Column>
      <Column $gap="sm">
        <SectionHeader title="Time zone" />
        <SelectField
          label="Time zone"
          icon="earth"
          placeholder=""
          value={formatTimeZone(timeZone)}
          onPress={timeZoneSheet.onOpen}
        />
      </Column>
      <OptionSheet
        {...timeZoneSheet}
        title="The festival’s time zone"
        message={timeZones.error ? formatError(timeZones.error) : undefined}
        searchLabel="Search by major city"
        options={(timeZones.data?.timeZones ?? [timeZone]).map(value => ({
          value,
          label: formatTimeZone(value),
        }))}
        value={timeZone}
        onSelect={value => onChange({ timeZone: value })}
      />
    </>
  );
}

export function VenueField({
  draft,
  errors,
  onChange,
}: DraftFieldProps): ReactElement {
  return (
    <TextField
      label="Venue"
      hint={draft.source === 'setlists' ? undefined : 'Optional'}
      placeholder="The park, farm or grounds"
      autoCapitalize="words"
      value={draft.venueName}
      error={errors.venueName}
      onChangeText={venueName => onChange({ venueName })}
    />
  );
}
