import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useShownBaby } from '../context/ShownBabyContext.js';
import { useColours } from '../context/ThemeContext.js';
import { selectUser } from '../store/session.js';
import Guard from './Guard.js';
import { BABY_ROUTES, FIRST_ROUTES, OPEN_ROUTES, SHEET_ROUTES, USER_ROUTES } from './routes.js';
import { useLinks } from './useLinks.js';

const Stack = createStackNavigator();

const Scrim = ({ style }) => (
  <Animated.View style={[style, { flex: 1, backgroundColor: useColours().scrim }]} />
);

const QUICKLY = { animation: 'timing', config: { duration: 180 } };

const SHEET = {
  presentation: 'transparentModal',
  gestureEnabled: false,
  cardOverlayEnabled: true,
  cardOverlay: (props) => <Scrim {...props} />,
  transitionSpec: { open: QUICKLY, close: QUICKLY },
  cardStyleInterpolator: ({ current: { progress }, layouts }) => ({
    overlayStyle: { opacity: progress },
    cardStyle: {
      transform: [
        {
          translateY: progress.interpolate({
            inputRange: [0, 1],
            outputRange: [layouts.screen.height, 0],
          }),
        },
      ],
    },
  }),
};

const RootNavigator = () => {
  const colours = useColours();
  const user = useSelector(selectUser);
  const baby = useShownBaby();
  const container = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const motion = useReducedMotion() && { animation: 'none' };
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.wash[1] } }),
    [colours],
  );
  const reached = (baby && 'baby') || (user && 'user') || 'nothing';
  useLinks(isReady && container);

  // By its key, every screen but the first closes when the baby or the user changes, so that a
  // form can never be saved to another baby than the one it was opened for.
  const group = (routes, needs, { key = (baby ?? user)?.id, options } = {}) => (
    <Stack.Group
      navigationKey={key ?? 'signed out'}
      screenLayout={({ children }) => <Guard needs={needs}>{children}</Guard>}
      screenOptions={options}
    >
      {Object.entries(routes).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Group>
  );

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...motion }}>
        {group(FIRST_ROUTES[reached], reached, { key: reached })}
        {group(OPEN_ROUTES, 'nothing')}
        {user && group(USER_ROUTES, 'user')}
        {baby && group(BABY_ROUTES, 'baby')}
        {baby && group(SHEET_ROUTES, 'baby', { options: SHEET })}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
