import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useThemeStore, type ThemeMode } from '../store/themeStore';
import { darkTheme, lightTheme } from './themes';
import type { Theme } from './tokens';

const ThemeContext = createContext(lightTheme);

interface Props {
  /** Overrides the user's setting, for screens that show video. */
  mode?: ThemeMode;
  children: ReactNode;
}

export function ThemeProvider({ mode, children }: Props): ReactNode {
  const systemScheme = useColorScheme();
  const selectedMode = useThemeStore((state) => mode ?? state.mode);
  const scheme = selectedMode === 'auto' ? systemScheme : selectedMode;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Creates a style sheet for each theme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
