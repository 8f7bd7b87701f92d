import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { themes, type ColorScheme, type Theme } from './tokens';

export type ThemePreference = 'system' | ColorScheme;

const ThemeContext = createContext<Theme | null>(null);

function useSystemScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useSystemScheme();

  // System UI (keyboard, pickers, share sheet) follows the native override.
  useEffect(() => {
    if (Platform.OS !== 'ios' && Platform.OS !== 'android') return;
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  const theme = themes[preference === 'system' ? systemScheme : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Replaces the theme for a subtree whose ground differs from the screen's. */
export const ThemeOverride = ThemeContext.Provider;

/** Follows the system scheme unless a `ThemeProvider` is above it. */
export function FallbackThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useSystemScheme();
  const theme = useContext(ThemeContext) ?? themes[systemScheme];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext) ?? themes.light;
}
