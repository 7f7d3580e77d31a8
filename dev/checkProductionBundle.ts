/** Fails unless the production entry bundles for both platforms from production code alone. */
import { exportProductionBundles, type ProductionBundle } from './productionBundle';

const REQUIRED_MODULE = 'src/App.tsx';
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|test|e2e|bench|server|__integration__)\/|^src\/.*__tests__\//;

function checkBundle({ platform, modulePaths }: ProductionBundle): void {
  // This proves that the paths have the form that the pattern expects.
  if (!modulePaths.includes(REQUIRED_MODULE)) {
    throw new Error(`The ${platform} bundle lacks ${REQUIRED_MODULE}`);
  }
  const developmentModules = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from development or test code`);
}

// The Hermes compiler is not needed for this check, and has no build for Linux on Arm.
void exportProductionBundles('javascript').then((bundles) => bundles.forEach(checkBundle));
