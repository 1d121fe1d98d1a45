import { registerRootComponent } from 'expo';
import App from './App';
import { deviceServices } from './src/services/deviceServices';
import { holdSplash } from './src/services/splash';

function ReleaseEntry() {
  return <App services={deviceServices} />;
}

holdSplash();
registerRootComponent(ReleaseEntry);
