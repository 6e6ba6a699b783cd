import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from './App.js';

const services = { storage: AsyncStorage };

registerRootComponent(() => <App services={services} />);
