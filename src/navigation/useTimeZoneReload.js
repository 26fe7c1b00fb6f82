import { useFocusEffect } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext.js';

/**
 * Reloads the app after the device's time zone changes, because Hermes caches the zone until then.
 * It acts only while the calling screen is focused, so it never discards an open form.
 */
export const useTimeZoneReload = () => {
  const { locale, foreground } = useServices();
  useFocusEffect(
    useCallback(() => {
      const reloadIfChanged = () => {
        if (locale.timeZone() !== locale.launchTimeZone) reloadAppAsync('Time zone changed');
      };
      reloadIfChanged();
      return foreground.subscribe((isActive) => isActive && reloadIfChanged());
    }, [locale, foreground]),
  );
};
