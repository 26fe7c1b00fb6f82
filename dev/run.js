// `npm run dev`: the real server, an inbox, and the app in a browser as two phones.
import { setTimeout as sleep } from 'node:timers/promises';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createApiClient } from './apiClient.js';
import { setupError } from './environment.js';
import { spawnExpo } from './expo.js';
import { startInbox } from './inbox.js';
import { freePort } from './listen.js';
import { createDatabase, dropDatabase } from './postgres.js';
import { startPreview } from './previewServer.js';
import { TEST_LOGINS, createSampleFamily } from './sample/family.js';
import { serverSettings, spawnServer } from './serverProcess.js';

const DATABASE = 'cradlenote_dev';

// A browser keeps a phone's log under its port, so the usual ports are used while they are free.
const portNear = (usual) => freePort(usual).catch(() => freePort());

const startMetro = async () => {
  const port = await freePort();
  const metro = spawnExpo(['start', '--web', '--localhost', '--port', String(port)], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => metro.kill());
  const url = `http://localhost:${port}`;
  while (metro.exitCode === null) {
    const page = await fetch(url).then(
      (response) => response.text(),
      () => sleep(300),
    );
    const bundle = page?.match(/src="([^"]*\.bundle[^"]*)"/)?.[1];
    // Asking for the bundle builds it, so that the addresses work as soon as they are printed.
    if (bundle)
      return fetch(url + bundle)
        .then((response) => response.arrayBuffer())
        .then(() => url);
  }
  throw setupError('The bundler stopped: see the message above.');
};

const startPhone = async (usualPort, apiUrl, metroUrl) => {
  const serveApp = createProxyMiddleware({
    target: metroUrl,
    changeOrigin: true,
    headers: { origin: metroUrl },
  });
  const { server, url } = await startPreview({ apiUrl, port: await portNear(usualPort), serveApp });
  server.on('upgrade', serveApp.upgrade);
  return url;
};

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

console.log('Starting Cradlenote. The first build takes a minute…');
if (process.argv.includes('--reset')) await dropDatabase(DATABASE);
const database = await createDatabase(DATABASE);
const inbox = await startInbox({ webPort: await portNear(8025) });
const settings = serverSettings({
  databaseUrl: database.url,
  smtpUrl: inbox.smtpUrl,
  port: await portNear(3000),
});
const server = await spawnServer(settings, {
  onLog: (line) => JSON.parse(line).level > 30 && console.log(line),
});

const api = createApiClient({ url: server.url, inbox });
const [sampleOwner] = await database.query('SELECT FROM users WHERE email = ANY($1)', [
  Object.values(TEST_LOGINS).map(({ email }) => email),
]);
if (!sampleOwner) await createSampleFamily(api).then(() => inbox.mails.splice(0));

const metroUrl = await startMetro();
const { owner, partner } = TEST_LOGINS;
console.log(`
  First phone    ${await startPhone(8101, server.url, metroUrl)}   ${owner.email}
  Second phone   ${await startPhone(8102, server.url, metroUrl)}   ${partner.email}
  Password       ${owner.password}

  Mail inbox     ${inbox.webUrl}
  API            ${server.url}

Ctrl-C stops it all. \`npm run dev -- --reset\` starts from an empty database.`);
