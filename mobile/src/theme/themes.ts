import type { Theme } from './tokens';

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F5F0FF',
    surface: '#FFFFFF',
    text: '#0F172A',
    onTone: '#FFFFFF',
    border: '#DDD0F5',
    inputBorder: '#9585B8',
    scrim: 'rgba(15, 23, 42, 0.5)',
    neutral: '#526077',
    neutralContainer: '#E9E6F2',
    primary: '#7C3AED',
    primaryContainer: '#EDE5FF',
    success: '#047857',
    successContainer: '#D1FAE5',
    warning: '#92400E',
    warningContainer: '#FEF3C7',
    error: '#B91C1C',
    errorContainer: '#FEE2E2',
  },
  shadows: {
    card: '0 2px 10px rgba(76, 29, 149, 0.07)',
    floating: '0 6px 24px rgba(76, 29, 149, 0.16)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#141517',
    surface: '#1E1F23',
    text: '#E9ECEF',
    onTone: '#17131F',
    border: '#373A40',
    inputBorder: '#6B707A',
    scrim: 'rgba(0, 0, 0, 0.65)',
    neutral: '#A6ABB4',
    neutralContainer: '#2C2E33',
    primary: '#B79CFF',
    primaryContainer: '#2F2650',
    success: '#5EDBA5',
    successContainer: '#11382B',
    warning: '#FACC5B',
    warningContainer: '#3D2F0E',
    error: '#FF9494',
    errorContainer: '#451C1E',
  },
  shadows: { card: '0 2px 10px rgba(0, 0, 0, 0.25)', floating: '0 6px 24px rgba(0, 0, 0, 0.55)' },
};
