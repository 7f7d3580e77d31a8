import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativePlatform } from './src/adapters/createNativePlatform';
import { App } from './src/App';

const platform = createNativePlatform();

registerRootComponent(() => createElement(App, { platform }));
