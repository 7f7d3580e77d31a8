import type { ReactElement } from 'react';

import { App } from '../../src/App';
import { createBrowserPlatform } from './createBrowserPlatform';
import { emulateNativeBehavior } from './emulateNativeBehavior';

emulateNativeBehavior();
const platform = createBrowserPlatform();

export default function BrowserApp(): ReactElement {
  return <App platform={platform} />;
}
