import GrowthCurve from '../../components/charts/GrowthCurve.js';
import WeeklyGraphs from '../../components/charts/WeeklyGraphs.js';
import Choice from '../../components/form/Choice.js';
import Screen from '../../components/Screen.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';

const VIEWS = { week: 'Week', growth: 'Growth' };

const GraphsScreen = ({ navigation, route }) => {
  const view = route.params?.view ?? 'week';
  const footer = (
    <Choice
      bare
      label="Graph"
      options={VIEWS}
      value={view}
      onChange={(next) => navigation.setParams({ view: next })}
    />
  );
  return (
    <Screen key={view} title="Graphs" subtitle={useShownBaby().name} footer={footer}>
      {view === 'week' ? <WeeklyGraphs /> : <GrowthCurve />}
    </Screen>
  );
};

export default GraphsScreen;
