import { createBackupStandIn } from '../../dev/standIns/backupStore';
import { describeBackupStoreContract } from '../contracts/backupStore';
import { interceptCalls } from '../support/faults';
import { createMemoryFiles } from '../support/memoryFiles';

describeBackupStoreContract('The stand-in', () => {
  let mood = 'normal';
  const { files } = interceptCalls(createMemoryFiles(), (call, run) => {
    if (mood === 'fail') throw new Error('Out of reach');
    if (mood === 'refuse' && call === 'files.keep') {
      throw Object.assign(new Error('Full'), { code: 'refused' });
    }
    return run();
  });
  return {
    connect: () => createBackupStandIn(files),
    answer(how) {
      mood = how;
    },
  };
});
