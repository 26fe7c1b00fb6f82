import { barChart, dotChart, rhythmChart, temperatureChart } from '../charts/weekCharts.js';
import { formatDay } from '../format.js';
import { FIGURES, formatFigure } from './figures.js';

const { sleep, longestSleep, nursing, feeds, milk, formula, pumpedMilk } = FIGURES;
const { meals, babyFood, snacks, poop, pee, temperature, highestTemperature } = FIGURES;

/** One row a card: the `series` that its chart draws, and the figures whose `averages` it gives. */
// prettier-ignore
export const WEEK_CARDS = [
  { title: 'Rhythm', chart: rhythmChart, series: [sleep, nursing, milk, pee, poop].map((figure) => ({ ...figure, hollow: false })), averages: [longestSleep, feeds] },
  { title: 'Sleep', chart: barChart, series: [sleep], total: sleep, averages: [sleep] },
  { title: 'Nursing', chart: barChart, series: [nursing], total: nursing, averages: [nursing] },
  { title: 'Milk', chart: barChart, series: [formula, pumpedMilk], total: milk, averages: [milk] },
  { title: 'Meals', chart: barChart, series: [babyFood, snacks], total: meals, averages: [meals] },
  { title: 'Nappies', chart: dotChart, series: [poop, pee], averages: [poop, pee] },
  { title: 'Temperature', chart: temperatureChart, series: [highestTemperature], averages: [temperature] },
];

export const hasData = ({ series }, days) =>
  series.some(({ on }) => days.some((day) => on(day) > 0));

/** A card's chart in words, for those who cannot see it. */
export const describeCard = ({ title, series }, days, units) => {
  const describeDay = (day) => {
    const known = series.filter(({ on }) => on(day) !== null);
    const figures = known.map(
      (figure) => `${figure.label} ${formatFigure(figure, figure.on(day), units)}`,
    );
    return `${formatDay(day.date, 'EEEE d')}: ${figures.join(', ') || 'nothing logged'}.`;
  };
  return [`${title} chart.`, ...days.map(describeDay)].join(' ');
};
