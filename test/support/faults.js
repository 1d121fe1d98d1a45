import { createStore } from '../../src/store/createStore';
import { launchStore } from './stores';

export const FAULTS = ['fail', 'stop before', 'stop after'];

const never = () => new Promise(() => {});

/** Sends each call of `service` through `intercept`, and those of the readers and writers it opens. */
function watched(name, service, intercept) {
  const watch =
    (key, call) =>
    async (...args) => {
      const result = await intercept(`${name}.${key}`, () => call(...args));
      return key.startsWith('open') ? watched(`${name}.${key}`, result, intercept) : result;
    };
  return Object.fromEntries(
    Object.entries(service).map(([key, it]) => [
      key,
      typeof it === 'function' ? watch(key, it) : it,
    ]),
  );
}

function watchedDatabase(database, intercept) {
  const statement =
    (method) =>
    (sql, params = []) =>
      intercept(`${sql.split(' ')[0]} ${params[0] ?? ''}`.trim(), () =>
        database[method](sql, params),
      );
  const execAsync = statement('execAsync');
  return {
    execAsync,
    runAsync: statement('runAsync'),
    getAllAsync: statement('getAllAsync'),
    // Statement for statement what expo-sqlite does.
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}

/**
 * The same phone, with every SQL statement and every call to its files, photos and backup passed
 * to `intercept(name, run)`. Names read 'BEGIN', 'INSERT page:0', 'COMMIT' or 'files.keep'.
 */
export function interceptCalls(services, intercept) {
  const present = ['files', 'photos', 'backupStore'].filter((name) => services[name]);
  return {
    ...services,
    ...Object.fromEntries(present.map((name) => [name, watched(name, services[name], intercept)])),
    records: {
      open: async () =>
        watchedDatabase(await intercept('records.open', services.records.open), intercept),
    },
  };
}

/**
 * The `services` for one run of the app, and `run(act, fault, position)`, which gives the call at
 * that position of the action that fault. It resolves with the `outcome` and the `calls` made.
 */
export function breakable(phone) {
  let plan = null;
  let isStopped = false;
  let inTransaction = false;

  function stop() {
    isStopped = true;
    plan.end({ outcome: 'stopped' });
    return never();
  }

  const services = interceptCalls(phone, async (name, call) => {
    if (isStopped) return never();
    const fault = plan && plan.calls.push(name) === plan.position ? plan.fault : null;
    if (fault === 'fail') throw new Error(`${name} failed`);
    if (fault === 'stop before') return stop();
    if (/^(BEGIN|COMMIT|ROLLBACK)$/.test(name)) inTransaction = name === 'BEGIN';
    const result = await call();
    if (isStopped) return never();
    return fault === 'stop after' ? stop() : result;
  });

  async function run(act, fault, position) {
    const calls = [];
    const ending = await new Promise((end) => {
      plan = { fault, position, calls, end };
      Promise.resolve(act()).then(
        (result) => end({ outcome: 'confirmed', result }),
        (error) => end({ outcome: 'rejected', error }),
      );
    });
    plan = null;
    // SQLite undoes an unfinished transaction when the database is next opened.
    if (isStopped && inTransaction) await (await phone.records.open()).execAsync('ROLLBACK');
    return { ...ending, calls };
  }

  return { services, run };
}

async function attempt({ arrange, act, launched = true }, fault, position) {
  const context = await arrange();
  const { services, run } = breakable(context.services);
  const store = launched ? await launchStore(services) : createStore(services);
  return { ...context, ...(await run(() => act(store, context), fault, position)), store };
}

/**
 * Runs an action once to count its calls, and then three times for each call: with that call
 * failing, with the app stopped before it, and with the app stopped after it.
 *
 *   arrange()             builds a fresh phone and resolves with { services, ...anything }
 *   act(store, context)   dispatches the action on a store that was launched on that phone, or,
 *                         with `launched: false`, only created
 *   check(trial)          gets the context, and with it
 *                           outcome     'confirmed' (with `result`), 'rejected' (with `error`) or
 *                                       'stopped'
 *                           store       the store that acted, still usable unless it was stopped
 *                           relaunched  a new store, launched on the same storage
 *                           fault, call such as 'stop after' and 'COMMIT'
 *
 * Resolves with the names of the `calls` and the number of `points` tried.
 */
export async function breakAtEachCall({ check, ...scenario }) {
  const { calls, error } = await attempt(scenario);
  if (error) throw error;
  for (const [index, call] of calls.entries()) {
    for (const fault of FAULTS) {
      const trial = await attempt(scenario, fault, index + 1);
      try {
        await check({ ...trial, fault, call, relaunched: await launchStore(trial.services) });
      } catch (cause) {
        throw new Error(`With "${fault}" at call ${index + 1}, ${call}: ${cause.message}`, {
          cause,
        });
      }
    }
  }
  return { calls, points: calls.length * FAULTS.length };
}
