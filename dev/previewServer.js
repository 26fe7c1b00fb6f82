import express from 'express';
import { printToPdf } from './chromium.js';
import { listen } from './listen.js';
import { BUILD_FOLDER } from './previewBuild.js';

/** Serves the exported build. Every file but the page has its content's hash in its name. */
const serveBuild = () =>
  express.static(BUILD_FOLDER, {
    immutable: true,
    maxAge: '1y',
    setHeaders: (response, file) => {
      if (file.endsWith('.html')) response.set('Cache-Control', 'no-cache');
    },
  });

/**
 * One address at which the app opens in a browser. A browser keeps each port's storage apart, so
 * each address is a phone of its own.
 */
export const startPreview = ({ apiUrl, port, serveApp = serveBuild() }) =>
  listen(
    express()
      .get('/api-url.js', (request, response) =>
        response.type('js').send(`window.apiUrl = ${JSON.stringify(apiUrl)};`),
      )
      .post('/pdf', express.text({ type: 'html', limit: '20mb' }), async (request, response) =>
        response.type('pdf').send(await printToPdf(request.body)),
      )
      .use(serveApp),
    port,
  );
