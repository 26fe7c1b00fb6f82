// PiyoLog's words in Japanese, Chinese and English. A space in a name stands for any spacing.
import { MINUTE } from '../../time.js';

// prettier-ignore
const NAMES = {
  nursing: ['母乳', 'Breastfeeding', 'Nursing'],
  formula: ['ミルク', '配方奶', 'Formula'],
  pumpedMilk: ['搾母乳', '瓶喂母乳', 'Expressed Breast Milk'],
  pumping: ['搾乳', 'Pumping'],
  asleep: ['寝る', '睡觉', 'Sleep'],
  awake: ['起きる', '起床', 'Wake-up'],
  pee: ['おしっこ', '尿尿', 'Pee'],
  poop: ['うんち', '便便', 'Poop'],
  temperature: ['体温', 'Body Temp.', 'Body Temp'],
  height: ['身長', '身高', 'Height'],
  weight: ['体重', 'Weight'],
  head: ['頭囲', '头围', 'Head Size'],
  babyFood: ['離乳食', 'ごはん', 'Solid', 'Meal'],
  snack: ['おやつ'],
  bath: ['お風呂', '洗澡', 'Baths', 'Bath'],
  walk: ['さんぽ', '散步', 'Walks', 'Walk'],
  vomit: ['吐く'],
  cough: ['せき'],
  rash: ['発疹'],
  injury: ['けが'],
  medicine: ['くすり', 'Medicine'],
  hospital: ['病院', '医院'],
  vaccine: ['予防接種', '预防接种', 'Vaccine'],
  first: ['できた'],
};

const LONGEST_FIRST = Object.entries(NAMES)
  .flatMap(([kind, names]) => names.map((name) => ({ kind, name: name.toLowerCase() })))
  .sort((a, b) => b.name.length - a.name.length);

/** The `kind` of record that a line's words begin with, if it is known, and the `rest` of them. */
export const readName = (words) => {
  const start = words.slice(0, 30).toLowerCase().replace(/\s/g, ' ');
  const known = LONGEST_FIRST.find(
    ({ name }) => start.startsWith(name) && /^($|[ (])/.test(start.slice(name.length)),
  );
  // The Chinese export gives pumping no name.
  if (!known) return { kind: /^\d+ml( |$)/.test(start) ? 'pumping' : null, rest: words };
  return { kind: known.kind, rest: words.slice(known.name.length).trim() };
};

// A lone ふつう can be an amount or a texture, so it is not here, and stays in the note.
// prettier-ignore
export const STOOL_WORDS = new Map(Object.entries({
  ちょこっと: 'trace', 少なめ: 'small', 多め: 'large', 下痢: 'runny', やわらかめ: 'soft', かため: 'hard',
  黄色: 'yellow', 黄: 'yellow', 橙: 'orange', 緑: 'green', 茶: 'brown', 茶色: 'brown', 白: 'white', 赤: 'red', 黒: 'black',
}));

const MINUTES = '(\\d{1,4})\\s?(?:分钟|分|min|m)';

export const SIDE = `(?:左|右|\\b[LR])\\s?\\d{1,4}\\s?(?:分钟|分|min\\b|m\\b)`;
export const LENGTH = `(?=\\d)(?:(\\d{1,3})\\s?(?:時間|小时|h)\\s?)?(?:${MINUTES})?`;

export const lengthIn = (text) => {
  const [, hours = 0, minutes = 0] = text.match(new RegExp(LENGTH, 'i')) ?? [];
  return (hours * 60 + Number(minutes)) * MINUTE;
};

/** The seconds on each side, by their labels. */
export const sidesIn = (text) => {
  const secondsOn = (label) =>
    (text.match(new RegExp(`(?:${label})\\s?${MINUTES}`, 'i'))?.[1] ?? 0) * 60;
  return { left: secondsOn('左|\\bL'), right: secondsOn('右|\\bR') };
};
