import type { ReactElement } from 'react';

import { createNativePlatform } from '../src/adapters/createNativePlatform';
import { App } from '../src/App';
import { connectToServices } from './connectToServices';
import { parseServiceUrls } from './serviceUrls';

const platform = connectToServices(
  createNativePlatform(),
  parseServiceUrls(process.env.EXPO_PUBLIC_SERVICE_URLS),
);

export default function PhoneApp(): ReactElement {
  return <App platform={platform} />;
}
