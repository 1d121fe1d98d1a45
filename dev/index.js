import { registerRootComponent } from 'expo';
import phoneStorage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import App from '../App';
import { deviceServices } from '../src/services/deviceServices';
import { holdSplash } from '../src/services/splash';
import { createBackupStandIn } from './standIns/backupStore';
import { createBillingStandIn } from './standIns/billing';
import { createBrowserServices } from './standIns/browser/browserServices';
import SingleTab from './standIns/browser/SingleTab';
import SystemPrompt from './standIns/browser/SystemPrompt';
import { createDevSettings } from './standIns/devSettings';
import { withFaults } from './standIns/faults';
import { createMemoryStorage } from './standIns/memoryStorage';
import DevTools from './tools/DevTools';

const inBrowser = Platform.OS === 'web';

const devSettings = createDevSettings(inBrowser ? localStorage : createMemoryStorage());
const services = inBrowser ? createBrowserServices(devSettings) : deviceServices;
const billing = createBillingStandIn({ storage: inBrowser ? localStorage : phoneStorage });
const backupStore = createBackupStandIn(services.files);
const standIns = withFaults({ ...services, billing, backupStore }, devSettings.fault);

function DevEntry() {
  const app = (
    <App services={standIns}>
      <DevTools devSettings={devSettings} billing={billing} files={services.files} />
    </App>
  );
  if (!inBrowser) return app;
  return (
    <SingleTab>
      {app}
      <SystemPrompt />
    </SingleTab>
  );
}

holdSplash();
registerRootComponent(DevEntry);
