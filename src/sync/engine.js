import { COLLECTED_KINDS, KINDS } from '@cradlenote/core/kinds.js';
import { MINUTE } from '@cradlenote/core/time.js';
import { Refusal, Unreachable, isSignedOut } from '../api/errors.js';
import { readRecord } from '../database/records.js';
import { createExchange } from './exchange.js';
import { receiveRecords } from './receive.js';
import { createRunner } from './runner.js';

// An event can be lost without the socket dropping, so an open app also pulls this often.
const PULL_EVERY_MS = MINUTE;

const connectionAfter = (error) => {
  if (isSignedOut(error)) return 'signedOut';
  return error instanceof Unreachable || error instanceof Refusal ? 'offline' : 'storageFailed';
};

/** Decides when to sync, and reports how it went through `setStatus`. */
export const createEngine = (session) => {
  const { db, socket, photos, network, foreground, setStatus } = session;
  const exchange = createExchange({ ...session, onBehind: () => setStatus({ behind: true }) });
  let stops = [];

  const runner = createRunner(async () => {
    try {
      const { left, waiting } = await exchange.run();
      await setStatus({ connection: 'online', behind: false, waiting });
      if (stops.length > 0) socket.open();
      photos.upload();
      return left;
    } catch (error) {
      exchange.markStale(null);
      await setStatus({ connection: connectionAfter(error), behind: false });
      return !isSignedOut(error);
    }
  });

  const sync = (babyId = null) => {
    exchange.markStale(babyId);
    return runner.request();
  };

  const catchUp = () => {
    setStatus({ behind: true });
    return sync();
  };

  const receiveLive = (kind, record) =>
    db
      .write(async (tx) => {
        const isHeld = await readRecord(tx, { kind: 'baby', id: record.babyId });
        if (isHeld) await receiveRecords(tx, kind, [record]);
      })
      .catch(() => sync(record.babyId));

  for (const kind of COLLECTED_KINDS.filter((each) => KINDS[each].event)) {
    socket.on(KINDS[kind].event, (record) => receiveLive(kind, record));
  }
  for (const event of ['changes:available', 'member:removed']) {
    socket.on(event, ({ babyId }) => sync(babyId));
  }
  for (const event of ['connect', 'disconnect']) {
    socket.on(event, () => stops.length > 0 && sync());
  }

  const onNetwork = (isConnected) => {
    if (isConnected) return catchUp();
    socket.close();
    setStatus({ connection: 'offline', behind: false });
    // A sync in flight can still report "online". This one runs after it, and corrects the status.
    return sync();
  };

  return {
    sync,
    upload: runner.request,

    /** From now on, syncs by itself: live, on the app's return and on the network's. */
    start: () => {
      if (stops.length > 0) return;
      const timer = setInterval(() => sync(), PULL_EVERY_MS);
      stops = [
        () => clearInterval(timer),
        network.subscribe(onNetwork),
        foreground.subscribe((isActive) => isActive && catchUp()),
      ];
      [runner, photos].forEach(({ setRetrying }) => setRetrying(true));
      catchUp();
    },

    stop: () => {
      stops.splice(0).forEach((stop) => stop());
      [runner, photos].forEach(({ setRetrying }) => setRetrying(false));
      socket.close();
    },
  };
};
