import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { createApi } from '../api/createApi.js';
import { App } from '../App.js';
import { createDeviceServices } from '../deviceServices.js';
import { browserServices } from './browserServices.js';
import { createMemoryNetwork } from './memoryNetwork.js';
import { NetworkPanel } from './NetworkPanel.js';
import { createSampleServer } from './sampleServer.js';

const isBrowser = Platform.OS === 'web';

// A phone detaches inactive tabs by default. Without this, a browser keeps painting them.
enableScreens();

// Playwright sets the address in localStorage, so that one export works with any test server.
const baseUrl =
  (isBrowser && localStorage.getItem('dev.apiUrl')) || process.env.EXPO_PUBLIC_API_URL;

const usesMemoryApi =
  process.env.EXPO_PUBLIC_DEV_API === 'memory' ||
  (isBrowser && new URLSearchParams(location.search).get('api') === 'memory');

const network = usesMemoryApi ? createMemoryNetwork(createSampleServer()) : null;

const services = {
  ...createDeviceServices(),
  ...(isBrowser && browserServices),
  api: network?.api ?? createApi({ baseUrl }),
  ...(network && { connectivity: network.connectivity }),
};

registerRootComponent(() => (
  <>
    <App services={services} />
    {network && <NetworkPanel network={network} />}
  </>
));
