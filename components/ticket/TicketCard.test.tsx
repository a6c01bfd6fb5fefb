import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { getTicketDesign, MOTIFS } from '../../model/ticketDesign';
import { darkTheme } from '../../theme/themes';
import { FestivalTicket } from './FestivalTicket';
import { TicketCard } from './TicketCard';

const SHOW = {
  designSeed: 11842,
  artistName: 'Phoebe Bridgers',
  venueName: 'Red Rocks Amphitheatre',
  city: 'Morrison',
  date: '2022-09-14',
  datePrecision: 'day',
  stars: 4,
  kind: 'first',
};

function renderThemed(element) {
  return render(<ThemeProvider theme={darkTheme}>{element}</ThemeProvider>);
}

function renderTicket(showOverrides = {}, props = {}) {
  return renderThemed(
    <TicketCard show={{ ...SHOW, ...showOverrides }} width={172} {...props} />,
  );
}

function findViews(type) {
  return screen.container.queryAll(
    view => type === undefined || view.type === type,
  );
}

function getPrintedLines() {
  return findViews('Text').map(view => view.props.children.trim());
}

function findSeedWithMotif(motif) {
  let seed = 0;
  while (getTicketDesign(seed).motif !== motif) {
    seed += 1;
  }
  return seed;
}

it('reads as one sentence', async () => {
  await renderTicket();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Phoebe Bridgers at Red Rocks Amphitheatre, Morrison, 14 September 2022, 4 of 4 stars, first time',
  );
  expect(screen.queryByText('MORRISON')).toBeNull();
});

it('prints the event, the date and the kind', async () => {
  await renderTicket({ date: '2022-09-03' });

  expect(getPrintedLines()).toEqual([
    'Phoebe',
    'Bridgers',
    'RED ROCKS AMPHITHEATRE',
    'MORRISON',
    '03 SEP 2022',
    'FIRST TIME',
  ]);
});

it('prints and reads only what is known', async () => {
  await renderTicket({
    artistName: 'U2',
    venueName: '',
    city: '',
    datePrecision: 'year',
    stars: null,
  });

  expect(getPrintedLines()).toEqual(['U2', '2022', 'UNRATED', 'FIRST TIME']);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'U2, 2022, unrated, first time',
  );
});

it('prints UPCOMING in place of the rating', async () => {
  await renderTicket({ stars: null }, { isUpcoming: true });

  expect(getPrintedLines()).toContain('UPCOMING');
  expect(getPrintedLines()).not.toContain('UNRATED');
});

it('ignores the system font scale', async () => {
  await renderTicket();

  const settings = findViews('Text').map(view => view.props.allowFontScaling);
  expect(new Set(settings)).toEqual(new Set([false]));
});

it.each(MOTIFS)(
  'has at most 30 native views with the %s motif and the longest content',
  async motif => {
    await renderTicket(
      {
        designSeed: findSeedWithMotif(motif),
        artistName: 'Orchestra '.repeat(50),
        venueName: 'Hall '.repeat(100),
        supportingArtists: ['MUNA'],
        stars: 2,
      },
      { photoUri: 'file:///photo.jpg', hasShadow: true },
    );

    expect(findViews().length).toBeLessThanOrEqual(30);
  },
);

it('gives two tickets of one seed different clip path ids', async () => {
  await renderThemed(
    <>
      <TicketCard show={SHOW} width={172} />
      <TicketCard show={SHOW} width={64} />
    </>,
  );

  const clipIds = findViews('RNSVGClipPath').map(view => view.props.name);
  expect(new Set(clipIds).size).toBe(2);
});

it('does not repeat a year that is part of the festival name', async () => {
  await renderThemed(
    <FestivalTicket
      editionId="edition"
      name="Harbor Lights 2026"
      year={2026}
      city="Portland"
      startDate="2026-07-17"
      endDate="2026-07-19"
      setCount={7}
      width={172}
    />,
  );

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Harbor Lights 2026, festival, Portland, 17–19 Jul, 7 sets',
  );
});
