import { getConfig, type ExpoConfig } from 'expo/config';
import path from 'node:path';

/** The development build is compiled from the root project, so this one has no native settings. */
export default function createConfig(): ExpoConfig {
  const { name, slug, version, extra } = getConfig(path.join(__dirname, '..'), {
    skipPlugins: true,
  }).exp;
  return { name, slug, version, extra, platforms: ['ios', 'android', 'web'] };
}
