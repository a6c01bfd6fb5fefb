import { editQuery } from './editQuery';

const TODAY = '2027-01-10';
const query = { artistName: 'Wilco', venueName: 'Vic', date: '2019-12-14' };

it('replaces a day with a year', () => {
  expect(editQuery(query, 'when', '2018', TODAY)).toEqual([
    { artistName: 'Wilco', venueName: 'Vic', year: 2018 },
  ]);
});

it('removes a field whose text is empty', () => {
  expect(editQuery(query, 'venueName', ' ', TODAY)).toEqual([
    { artistName: 'Wilco', date: '2019-12-14' },
  ]);
});

it('keeps a separator inside an edited name', () => {
  expect(editQuery({}, 'artistName', 'Panic! at the Disco', TODAY)).toEqual([
    { artistName: 'Panic! at the Disco' },
  ]);
});

it('returns null for text that is no date', () => {
  expect(editQuery(query, 'when', 'ages ago', TODAY)).toBeNull();
});
