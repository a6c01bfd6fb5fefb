export interface Colors {
  background: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  textPrimary: string;
  textSecondary: string;
  accent: string;
  onAccent: string;
  rating: string;
  pending: string;
  danger: string;
  success: string;
  /** Dims the screen behind a sheet. */
  scrim: string;
  shadow: string;
}

export type ColorName = keyof Colors;

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0A0A0B',
    surface: '#18191B',
    surfaceRaised: '#232427',
    border: '#34363A',
    textPrimary: '#F6F3EC',
    textSecondary: '#A5A6A9',
    accent: '#74C7C4',
    onAccent: '#06201F',
    rating: '#F2BE45',
    pending: '#E3AC32',
    danger: '#FF7A70',
    success: '#6FD39A',
    scrim: 'rgba(0, 0, 0, 0.66)',
    shadow: 'rgba(0, 0, 0, 0.55)',
  },
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#FAF8F3',
    surface: '#EFECE4',
    surfaceRaised: '#FFFFFF',
    border: '#D5D1C6',
    textPrimary: '#151516',
    textSecondary: '#5E5F63',
    accent: '#1F6F70',
    onAccent: '#FFFFFF',
    rating: '#9A6A00',
    pending: '#855C00',
    danger: '#B3261E',
    success: '#1B7145',
    scrim: 'rgba(21, 21, 22, 0.45)',
    shadow: 'rgba(21, 21, 22, 0.22)',
  },
};
