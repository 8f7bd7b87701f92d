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

/** Without a provider, as in the root error screen, returns the system scheme's theme. */
export function useTheme(): Theme {
  return (
    useContext(ThemeContext) ?? themes[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light']
  );
}
