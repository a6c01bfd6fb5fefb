import { readSetDraft } from './setDraft';

const DRAFT = {
  artistName: ' Secret Guest ',
  date: '2026-07-17',
  stage: '',
  startTime: '',
};

it('leaves out an empty stage and time', () => {
  expect(readSetDraft(DRAFT, []).set).toEqual({
    artistName: 'Secret Guest',
    date: '2026-07-17',
    stage: null,
    startTime: null,
  });
});

it("uses the schedule's spelling of a stage", () => {
  expect(
    readSetDraft({ ...DRAFT, stage: 'the barn ' }, ['The Barn']).set.stage,
  ).toBe('The Barn');
});

it('refuses a time that it cannot read', () => {
  expect(readSetDraft({ ...DRAFT, startTime: 'late' }, []).set).toBeNull();
});

it('refuses a time that can be the morning or the evening', () => {
  expect(readSetDraft({ ...DRAFT, startTime: '9:30' }, []).set).toBeNull();
});
