import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import DiaryScreen from '../screens/diary/DiaryScreen.js';
import GraphsScreen from '../screens/graphs/GraphsScreen.js';
import NotebookScreen from '../screens/notebook/NotebookScreen.js';
import SettingsScreen from '../screens/settings/SettingsScreen.js';
import TodayScreen from '../screens/today/TodayScreen.js';
import Guard from './Guard.js';
import Tabs from './Tabs.js';
import { useTimeZoneReload } from './useTimeZoneReload.js';

const Tab = createBottomTabNavigator();

const TABS = {
  Today: { icon: 'clock-outline', getComponent: () => TodayScreen },
  Graphs: { icon: 'chart-bar', getComponent: () => GraphsScreen },
  Notebook: { icon: 'notebook-heart-outline', getComponent: () => NotebookScreen },
  Diary: { icon: 'image-multiple-outline', getComponent: () => DiaryScreen },
  Settings: { icon: 'cog-outline', getComponent: () => SettingsScreen },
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
