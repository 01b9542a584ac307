export interface ThemeColors {
  background: string;
  surface: string;
  /** Tracks and wells, recessed below the surface. */
  recess: string;
  divider: string;
  controlBorder: string;
  text: string;
  mutedText: string;
  accent: string;
  accentLip: string;
  accentTint: string;
  onAccent: string;
  exact: string;
  neighbour: string;
  missing: string;
}

export type ColorName = keyof ThemeColors;
export type ColorScheme = 'light' | 'dark';

export const SCRIM_COLOR = '#0A0D1099';

const DARK_STATE_COLORS = { exact: '#4FD0AE', neighbour: '#FFD35C', missing: '#FF8A80' };

export const WORKBENCH_COLORS: Record<ColorScheme, ThemeColors> = {
  light: {
    background: '#ECEFF1',
    surface: '#FBFCFD',
    recess: '#DDE2E6',
    divider: '#CFD6DC',
    controlBorder: '#737F8A',
    text: '#151B21',
    mutedText: '#4F5B66',
    accent: '#1F45C4',
    accentLip: '#152F88',
    accentTint: '#E6ECFF',
    onAccent: '#FFFFFF',
    exact: '#0A6A55',
    neighbour: '#7D5200',
    missing: '#B3202C',
  },
  dark: {
    background: '#0E1216',
    surface: '#1A2027',
    recess: '#080B0E',
    divider: '#2F3943',
    controlBorder: '#73808C',
    text: '#E9EDF0',
    mutedText: '#A3AFBA',
    accent: '#96B0FF',
    accentLip: '#6478B8',
    accentTint: '#202B47',
    onAccent: '#0E1216',
    ...DARK_STATE_COLORS,
  },
};

export const SHOP_COLORS: Record<ColorScheme, ThemeColors> = {
  light: {
    background: '#EBDDBF',
    surface: '#F9F1DD',
    recess: '#E0CFAA',
    divider: '#C4AD80',
    controlBorder: '#846C48',
    text: '#271E16',
    mutedText: '#5E4D3A',
    accent: '#54307A',
    accentLip: '#381F54',
    accentTint: '#EDE0E2',
    onAccent: '#F9F1DD',
    exact: '#0A624E',
    neighbour: '#734B00',
    missing: '#A31D28',
  },
  dark: {
    background: '#19130E',
    surface: '#2A2018',
    recess: '#100C08',
    divider: '#4D3E2B',
    controlBorder: '#917A56',
    text: '#F1E5CB',
    mutedText: '#BFAD8E',
    accent: '#CDB0F0',
    accentLip: '#8F78AD',
    accentTint: '#382B38',
    onAccent: '#19130E',
    ...DARK_STATE_COLORS,
  },
};
