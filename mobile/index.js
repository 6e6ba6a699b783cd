import { registerRootComponent } from 'expo';

import { createApi } from './api/createApi.js';
import { App } from './App.js';
import { createDeviceServices } from './deviceServices.js';

const services = {
  ...createDeviceServices(),
  api: createApi({ baseUrl: process.env.EXPO_PUBLIC_API_URL }),
};

registerRootComponent(() => <App services={services} />);
