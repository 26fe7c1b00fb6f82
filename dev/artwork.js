// Renders every picture of the mark that the app and the mails ship: `npm run artwork`.
import { markFigure, markSky, markSvg, squareSvg } from '@cradlenote/core/mark.js';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const scaled = (factor, elements) =>
  `<g transform="translate(48 48) scale(${factor}) translate(-48 -48)">${elements}</g>`;

// Android's launchers show the middle two thirds of an adaptive icon, in a shape of their choice.
const ADAPTIVE = 2 / 3;

const PICTURES = {
  'assets/icon.png': { svg: squareSvg(1024, markSky() + markFigure()), opaque: true },
  'assets/adaptive-background.png': { svg: squareSvg(432, markSky()), opaque: true },
  'assets/adaptive-foreground.png': { svg: squareSvg(1024, scaled(ADAPTIVE, markFigure())) },
  'assets/adaptive-monochrome.png': { svg: squareSvg(1024, scaled(ADAPTIVE, markFigure('#FFF'))) },
  'assets/notification.png': { svg: squareSvg(96, scaled(1.3, markFigure('#FFF'))) },
  // Round, because Android crops the splash picture to a circle.
  'assets/splash.png': { svg: squareSvg(640, markSky(48) + scaled(0.92, markFigure())) },
  'server/mail/mark.png': { svg: markSvg({ size: 192 }) },
};

for (const [path, { svg, opaque }] of Object.entries(PICTURES)) {
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (opaque) picture.removeAlpha();
  await picture
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../${path}`, import.meta.url)));
  console.log(path);
}
