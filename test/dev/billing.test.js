import { createBillingStandIn } from '../../dev/standIns/billing';
import { createDevSettings } from '../../dev/standIns/devSettings';
import { withFaults } from '../../dev/standIns/faults';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { describeBillingContract } from '../contracts/billing';
import { createMemoryServices } from '../support/memoryServices';

describeBillingContract('The stand-in', () => {
  const storage = createMemoryStorage();
  const devSettings = createDevSettings(storage);
  let time = Date.now();
  const standIn = () => createBillingStandIn({ storage, now: () => time });

  return {
    async connect() {
      const services = await createMemoryServices({ billing: standIn(), backupStore: {} });
      return withFaults(services, devSettings.fault).billing;
    },
    pass: (ms) => (time += ms),
    endSubscription: () => standIn().expire(),
    answer: (how) => devSettings.setFault('billing', how),
  };
});
