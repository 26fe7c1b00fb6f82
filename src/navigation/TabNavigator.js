import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import Guard from './Guard.js';
import Tabs from './Tabs.js';
import { useTimeZoneReload } from './useTimeZoneReload.js';

const Tab = createBottomTabNavigator();

const TABS = {
  Today: {
    icon: 'clock-outline',
    getComponent: () => require('../screens/today/TodayScreen.js').default,
  },
  Graphs: {
    icon: 'chart-bar',
    getComponent: () => require('../screens/graphs/GraphsScreen.js').default,
  },
  Notebook: {
    icon: 'notebook-heart-outline',
    getComponent: () => require('../screens/notebook/NotebookScreen.js').default,
  },
  Diary: {
    icon: 'image-multiple-outline',
    getComponent: () => require('../screens/diary/DiaryScreen.js').default,
  },
  Settings: {
    icon: 'cog-outline',
    getComponent: () => require('../screens/settings/SettingsScreen.js').default,
  },
};

/** Today is always kept ready. Any other tab would only redraw unseen at every save. */
const TabFrame = ({ name, children }) => {
  const isShown = useNavigationState(({ routes, index }) => routes[index].name === name);
  return (isShown || name === 'Today') && <Guard needs="baby">{children}</Guard>;
};

const TabNavigator = () => {
  useTimeZoneReload();
  return (
    <Tab.Navigator
      tabBar={(props) => <Tabs {...props} />}
      screenLayout={({ route, children }) => <TabFrame name={route.name}>{children}</TabFrame>}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(TABS).map(([name, { icon, getComponent }]) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} options={{ icon }} />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
