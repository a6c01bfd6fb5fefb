import type { ReactElement } from 'react';
import { ShowDateField } from '../../components/fields/ShowDateField';
import type { ShowEvent } from '../../model/show';
import { MAX_NAME_LENGTH, type ShowProblem } from '../../model/showValidation';
import { Banner } from '../../primitives/Banner';
import { Column } from '../../primitives/layout';
import { TextField } from '../../primitives/TextField';

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: MAX_NAME_LENGTH,
} as const;

function getDateError(problems: ShowProblem[]): string | null {
  if (problems.includes('missingDate')) {
    return 'When was it? A month or a year is enough.';
  }
  return problems.includes('futureDate')
    ? 'That date hasn’t happened yet.'
    : null;
}

interface EventFieldsProps {
  event: ShowEvent;
  problems: ShowProblem[];
  /** A circled set takes its venue and date from the schedule. */
  isFestivalSet: boolean;
  onChange: (changes: Partial<ShowEvent>) => void;
}

export function EventFields({
  event,
  problems,
  isFestivalSet,
  onChange,
}: EventFieldsProps): ReactElement {
  return (
    <Column $gap="lg">
      {event.setlistId !== null && (
        <Banner
          icon="link-variant"
          tone="accent"
          message="Changing the artist, venue or date unlinks this show from setlist.fm."
        />
      )}
      <TextField
        {...NAME_INPUT_PROPS}
        label="Artist"
        placeholder="Who did you see?"
        value={event.artistName}
        error={problems.includes('missingArtist') ? 'Add who you saw.' : null}
        onChangeText={artistName => onChange({ artistName })}
      />
      {!isFestivalSet && (
        <>
          <TextField
            {...NAME_INPUT_PROPS}
            label="Venue"
            placeholder="Where was it?"
            value={event.venueName}
            onChangeText={venueName => onChange({ venueName })}
          />
          <TextField
            {...NAME_INPUT_PROPS}
            label="City"
            placeholder="Which city?"
            value={event.city}
            onChangeText={city => onChange({ city })}
          />
          <ShowDateField
            date={event.date}
            datePrecision={event.datePrecision}
            error={getDateError(problems)}
            onChange={onChange}
          />
        </>
      )}
    </Column>
  );
}
