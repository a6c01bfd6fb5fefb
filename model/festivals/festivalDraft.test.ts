import { EMPTY_FESTIVAL_DRAFT, validateFestivalDraft } from './festivalDraft';

const VALID_DRAFT = {
  ...EMPTY_FESTIVAL_DRAFT,
  name: 'Back Garden',
  startDate: '2026-07-17',
  endDate: '2026-07-17',
};
const FILE = { uri: 'file:///a.ics', name: 'a.ics', mimeType: 'text/calendar' };

it.each([
  [{}, []],
  [{ name: ' ' }, ['name']],
  [{ city: 'x'.repeat(501) }, ['city']],
  [{ startDate: '', endDate: '' }, ['startDate', 'endDate']],
  [{ endDate: '2026-07-16' }, ['endDate']],
  [{ endDate: '2027-07-17' }, ['endDate']],
  [{ source: 'setlists' }, ['venueName']],
  [{ source: 'file' }, ['file']],
  [{ source: 'file', file: FILE, startDate: '', endDate: '' }, []],
])(
  'case %# has errors only in the expected fields',
  (changes, expectedFields) => {
    const errors = validateFestivalDraft({ ...VALID_DRAFT, ...changes });
    expect(Object.keys(errors).filter(field => errors[field])).toEqual(
      expectedFields,
    );
  },
);
