import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Each set of adapters is imported on demand, because some native libraries throw in a browser.
const DevApp = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserApp') : import('./PhoneApp'),
);

registerRootComponent(DevApp);
