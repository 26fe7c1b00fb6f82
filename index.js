import { registerRootComponent } from 'expo';
import App from './App.js';
import { registerBackgroundTasks } from './src/services/device/background.js';
import { createDeviceServices } from './src/services/device/index.js';
import { createStore } from './src/store/index.js';
import { createLogbook } from './src/sync/logbook.js';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);
const logbook = createLogbook(services);
registerBackgroundTasks({ services, logbook });

// The store is created on first render: headless tasks also load this file, and need no socket.
let store = null;
const getStore = () => (store ??= createStore({ services, logbook }));

const Cradlenote = () => <App services={services} store={getStore()} />;

registerRootComponent(Cradlenote);
