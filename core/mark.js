// Cradlenote's mark: a baby asleep in a crescent moon, drawn on a square of 96 units.

const COLOURS = { moon: '#FFE3A3', blanket: '#FFB6C1', head: '#E6E6FA', star: '#C9FBC9' };

/** The night sky behind the figure, as SVG elements. */
export const markSky = (cornerRadius = 0) => `
  <linearGradient id="cradlenote-sky" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#6558C8"/><stop offset="1" stop-color="#2E3A59"/>
  </linearGradient>
  <rect width="96" height="96" rx="${cornerRadius}" fill="url(#cradlenote-sky)"/>`;

/** The figure, as SVG elements. Its shapes do not touch, so it also reads in one `ink`. */
export const markFigure = (ink) => {
  const fill = (part) => `fill="${ink ?? COLOURS[part]}"`;
  return `
  <g transform="rotate(12 48 48)">
    <path ${fill('moon')} d="M14.6 43.4Q14.4 39.6 16.8 42.6A39.5 39.5 0 0 0 79.2 42.6Q81.6 39.6 81.4 43.4A33.42 33.42 0 0 1 14.6 43.4Z"/>
    <path ${fill('head')} fill-rule="evenodd" d="M24.7 41.6A8.8 8.8 0 1 0 42.3 41.6A8.8 8.8 0 1 0 24.7 41.6ZM29.2 45.2Q32.2 44.6 31.7 41.6Q34.6 46.2 29.2 45.2ZM33.1 39.6Q36.1 39 35.6 36Q38.5 40.6 33.1 39.6Z"/>
    <path ${fill('blanket')} d="M45.4 38.6C52 33.4 64.5 33.6 73.2 42.6Q74.8 44.3 73 45.8A37 37 0 0 1 39.6 54.4Q37.4 53.8 39.2 52.2C43.2 49 44.8 45.2 44.6 40.6Q44.5 39.3 45.4 38.6Z"/>
  </g>
  <path ${fill('star')} stroke="${ink ?? COLOURS.star}" stroke-width="2" stroke-linejoin="round" d="M65.5 18.2 66.2 22.1 70 23.6 66.5 25.5 66.2 29.6 63.3 26.8 59.4 27.9 61.1 24.2 58.9 20.8 62.9 21.3Z"/>`;
};

/** Elements drawn on the mark's square, as an SVG document `size` pixels wide. */
export const squareSvg = (size, elements) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 96 96">${elements}</svg>`;

export const markSvg = ({ size }) => squareSvg(size, markSky(22) + markFigure());
