import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance } from '../config/settings';
import { useServices } from '../hooks/useServices';
import { ThemeContext, THEMES } from '../styles/theme';

export function ThemeProvider({ appearance, children }: { appearance: Appearance; children: ReactNode }) {
  const { setNativeAppearance } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
