import type { ReactElement } from 'react';

import { App } from '../../src/App';
import { createBrowserPlatform } from './createBrowserPlatform';
import { emulateFontScale } from './emulateFontScale';
import { emulateNativeBehavior } from './emulateNativeBehavior';
import { readSwitches } from './previewSettings';

emulateNativeBehavior();
emulateFontScale(readSwitches().fontScale);
const platform = createBrowserPlatform();

export default function BrowserApp(): ReactElement {
  return <App platform={platform} />;
}
