export const FAULTS = ['normal', 'slow', 'fail', 'refuse'];

export const FAULTY_SERVICES = [
  'records',
  'files',
  'photos',
  'camera',
  'library',
  'print',
  'share',
  'lock',
  'billing',
  'backup',
];

const SLOW_MS = 3000;

const rejection = (code, message) => () =>
  Promise.reject(Object.assign(new Error(message), { code }));

const failure = rejection('failed', 'The service failed, as set in Dev tools.');
const refusal = rejection('refused', 'The service refused, as set in Dev tools.');
const denial = rejection('denied', 'The permission is denied, as set in Dev tools.');
const fullDisk = rejection('refused', 'The disk is full, as set in Dev tools.');

/**
 * Makes each service obey `faultOf(name)`. "slow" and "fail" hit all of its calls. "refuse" hits
 * those that the real service can say no to, in the way that it would: a full disk still reads.
 */
export function withFaults(services, faultOf) {
  const faultyCall =
    (name, call, refuse) =>
    async (...args) => {
      const fault = faultOf(name);
      if (fault === 'fail') return failure();
      if (fault === 'refuse' && refuse) return refuse();
      if (fault === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
      return call(...args);
    };

  const faulty = (name, service, refusals) =>
    Object.fromEntries(
      Object.entries(service).map(([key, call]) => [key, faultyCall(name, call, refusals[key])]),
    );

  const faultyDatabase = (database) => ({
    // Statements run inside a transaction, which is slowed or failed once, as a whole.
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (...args) => database.runAsync(...args),
    getAllAsync: faultyCall('records', (...args) => database.getAllAsync(...args)),
    withTransactionAsync: faultyCall(
      'records',
      (task) => database.withTransactionAsync(task),
      fullDisk,
    ),
  });

  return {
    ...services,
    records: { open: async () => faultyDatabase(await services.records.open()) },
    files: faulty('files', services.files, { keep: fullDisk, openScratch: fullDisk }),
    photos: faulty('photos', services.photos, { encode: refusal }),
    pickers: {
      ...services.pickers,
      camera: faultyCall('camera', services.pickers.camera, denial),
      library: faultyCall('library', services.pickers.library, denial),
    },
    print: faulty('print', services.print, { toPdf: refusal }),
    share: faulty('share', services.share, { send: refusal }),
    lock: faulty('lock', services.lock, { verify: () => false }),
    billing: faulty('billing', services.billing, {
      startTrial: refusal,
      subscribe: refusal,
      restore: refusal,
    }),
    backupStore: faulty('backup', services.backupStore, { write: refusal, restore: refusal }),
  };
}
