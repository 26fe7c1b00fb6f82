import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { PALETTES } from '../../constants/tokens.js';
import AndroidWidget from '../../widget/AndroidWidget.js';
import IosWidget from '../../widget/IosWidget.js';
import { EMPTY_WIDGET } from '../../widget/snapshot.js';

// Must match both widget plugins' `name` in app.json.
const WIDGET_NAME = 'Glance';

/** Returns the palette for each system colour scheme. A `theme` other than "system" sets both. */
const getPalettes = ({ theme }) => ({
  light: PALETTES[theme] ?? PALETTES.light,
  dark: PALETTES[theme] ?? PALETTES.dark,
});

const renderAndroidWidget = (snapshot) => {
  const { light, dark } = getPalettes(snapshot);
  const renderWidget = () => ({
    light: <AndroidWidget {...snapshot} colours={light} />,
    dark: <AndroidWidget {...snapshot} colours={dark} />,
  });
  return requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget });
};

const createIosRenderer = () => {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  return (snapshot) => widget.updateSnapshot({ ...snapshot, palettes: getPalettes(snapshot) });
};

export const createHomeWidget = () => {
  const renderSnapshot = Platform.OS === 'ios' ? createIosRenderer() : renderAndroidWidget;
  return { update: async (snapshot) => renderSnapshot(snapshot ?? EMPTY_WIDGET) };
};
