import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { ROOT, setupError } from './environment.js';
import { LOOPBACK } from './listen.js';

const { scripts } = createRequire(import.meta.url)('../package.json');
const PRODUCTION_NODE_ARGS = scripts.server.split(' ').slice(1);

/** The settings of a server on loopback, behind one trusted proxy so that callers can differ. */
export const serverSettings = ({ databaseUrl, smtpUrl, port }) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Cradlenote <no-reply@example.com>',
  PUBLIC_URL: `http://${LOOPBACK}:${port}`,
  HOST: LOOPBACK,
  PORT: String(port),
  TRUST_PROXY: '1',
});

/** Spawns the server as `npm run server` does. `nodeArgs` can name another that logs its `url`. */
export const spawnServer = async (settings, { nodeArgs = PRODUCTION_NODE_ARGS, onLog } = {}) => {
  const child = spawn(process.execPath, nodeArgs, {
    cwd: ROOT,
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = () => child.kill();
  process.on('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"listening"')) resolve(JSON.parse(line).url);
      onLog?.(line);
    });
    exited.then(() => reject(setupError('The server did not start: see the message above.')));
  });
  return {
    url,
    pid: child.pid,
    /** Gives the exit code. */
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};
