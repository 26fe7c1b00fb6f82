import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DefaultTheme, PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { PALETTES } from '../constants/tokens.js';
import { useServices } from './ServicesContext.js';

const SchemeContext = createContext('light');

export const useColours = () => PALETTES[useContext(SchemeContext)];

/** Makes a hook that gives `toStyles(colours)`, built once for each theme. */
export const makeStyles = (toStyles) => {
  const sheets = {};
  const sheetFor = (scheme) => (sheets[scheme] ??= StyleSheet.create(toStyles(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
};

const toPaperTheme = (scheme) => {
  const { primary, scrim, track } = PALETTES[scheme];
  const colors = { ...DefaultTheme.colors, primary, backdrop: scrim, surfaceVariant: track };
  return { dark: scheme === 'dark', colors };
};

export const ThemeProvider = ({ children }) => {
  const { appearance } = useServices();
  const chosen = useSelector((state) => state.settings.theme);
  const ofSystem = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? ofSystem : chosen;
  const paperTheme = useMemo(() => toPaperTheme(scheme), [scheme]);

  useEffect(() => {
    appearance.apply(chosen, PALETTES[scheme].wash[1]);
  }, [appearance, chosen, scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </SchemeContext>
  );
};
