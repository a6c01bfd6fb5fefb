export interface Palette {
  /** The paper. */
  background: string;
  /** Text, stars and barcode. */
  foreground: string;
  /** The two inks of the motif. */
  primary: string;
  secondary: string;
}

// Saved tickets depend on the order and length of this table.
export const PALETTES: readonly [Palette, ...Palette[]] = [
  {
    background: '#F4E9D0',
    foreground: '#221A14',
    primary: '#E2482F',
    secondary: '#F2B134',
  },
  {
    background: '#16235A',
    foreground: '#F7F1DE',
    primary: '#FF8A5B',
    secondary: '#5F86F2',
  },
  {
    background: '#F7C8D3',
    foreground: '#3A0D22',
    primary: '#D81E5B',
    secondary: '#FFF3E2',
  },
  {
    background: '#0F4336',
    foreground: '#F3F0D7',
    primary: '#C9E265',
    secondary: '#2E8B6B',
  },
  {
    background: '#F6CB3C',
    foreground: '#1C1608',
    primary: '#1C1608',
    secondary: '#FFF4CF',
  },
  {
    background: '#3B1A5A',
    foreground: '#FBEFFF',
    primary: '#FF71B8',
    secondary: '#8656D6',
  },
  {
    background: '#CFE8E4',
    foreground: '#0C2B33',
    primary: '#0F7C86',
    secondary: '#FF7F5C',
  },
  {
    background: '#B92B1E',
    foreground: '#FFF6E6',
    primary: '#FFC857',
    secondary: '#6E130D',
  },
  {
    background: '#FBF7EE',
    foreground: '#14161F',
    primary: '#1F47E0',
    secondary: '#FF5E8A',
  },
  {
    background: '#26282C',
    foreground: '#F4F1E8',
    primary: '#5CF2B0',
    secondary: '#5A606B',
  },
  {
    background: '#FF9650',
    foreground: '#2A1004',
    primary: '#7A1F3D',
    secondary: '#FFE0B0',
  },
  {
    background: '#D9D0F5',
    foreground: '#20154A',
    primary: '#5435D1',
    secondary: '#F9F871',
  },
  {
    background: '#0B5A8A',
    foreground: '#F1FAFF',
    primary: '#8FE3F2',
    secondary: '#F9D56E',
  },
  {
    background: '#DDE8B8',
    foreground: '#1F2A10',
    primary: '#4C7A28',
    secondary: '#F08A3C',
  },
  {
    background: '#571A2C',
    foreground: '#FDEBDC',
    primary: '#F2A07B',
    secondary: '#A63A50',
  },
  {
    background: '#D8B98C',
    foreground: '#24170B',
    primary: '#1E4D4A',
    secondary: '#F7EBD3',
  },
];

function sumChannels(color: string): number {
  return (color.match(/\w\w/g) ?? []).reduce(
    (sum, hex) => sum + parseInt(hex, 16),
    0,
  );
}

export function hasLightPaper(palette: Palette): boolean {
  return sumChannels(palette.background) > sumChannels(palette.foreground);
}
