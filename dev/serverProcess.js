import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT, setupError } from './environment.js';
import { LOOPBACK } from './listen.js';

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

/** Runs the production server, or another `script` that logs its `url`, in a process of its own. */
export const spawnServer = async (settings, { script = 'server/index.js', onLog } = {}) => {
  const child = spawn(process.execPath, [path.join(ROOT, script)], {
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
