import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const RESOURCE_NAME = 'network_security_config';

function createReleasePolicy(host: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">${host}</domain>
  </domain-config>
</network-security-config>
`;
}

/** A policy overrides the template's `usesCleartextTraffic`, which Metro and the simulator need. */
const DEBUG_POLICY = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
`;

/** Permits cleartext HTTP to `host` only in Android release builds, and to any host in debug. */
const withCleartextHost: ConfigPlugin<{ host: string }> = (config, { host }) => {
  const policyBySourceSet = {
    main: createReleasePolicy(host),
    debug: DEBUG_POLICY,
    debugOptimized: DEBUG_POLICY,
  };

  const configWithPolicies = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      for (const [sourceSet, policy] of Object.entries(policyBySourceSet)) {
        const directory = path.join(platformProjectRoot, 'app', 'src', sourceSet, 'res', 'xml');
        await mkdir(directory, { recursive: true });
        await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), policy);
      }
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithPolicies, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};

export default withCleartextHost;
