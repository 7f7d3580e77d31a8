import type { ReactElement } from 'react';

import { App } from '../../src/App';
import { completeTextInputState } from './completeTextInputState';
import { createBrowserPlatform } from './createBrowserPlatform';

completeTextInputState();
const platform = createBrowserPlatform();

export default function BrowserApp(): ReactElement {
  return <App platform={platform} />;
}
