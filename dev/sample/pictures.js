import sharp from 'sharp';

const SKIES = [
  ['#FFD9A8', '#FF9A9E'],
  ['#BFE3FF', '#E6E6FA'],
  ['#6558C8', '#FFB6C1'],
];

/** A drawn landscape as a JPEG, to stand where a family would have a photo. */
export const drawPicture = (random) => {
  const [top, bottom] = random.pick(SKIES);
  const hill = (y, fill) =>
    `<path d="M0 ${y}Q${random.whole(200, 600)} ${y - random.whole(80, 260)} 800 ${y}T1600 ${y}V1200H0Z" fill="${fill}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <rect width="1600" height="1200" fill="url(#sky)"/>
    <circle cx="${random.whole(300, 1300)}" cy="${random.whole(220, 480)}" r="130" fill="#FFF6D6"/>
    ${hill(760, '#8CC79A')}${hill(940, '#4F9D69')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
};
