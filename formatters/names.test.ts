import { formatNameList } from './names';

it.each([
  [[], ''],
  [['Muna'], 'Muna'],
  [['Muna', 'Claud'], 'Muna and Claud'],
  [['Muna', 'Claud', 'Sloppy Jane'], 'Muna, Claud and Sloppy Jane'],
])('formats %j as "%s"', (names, expected) => {
  expect(formatNameList(names)).toBe(expected);
});
