import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { services }));
