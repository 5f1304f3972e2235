import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';
import path from 'node:path';

export default function buildConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.dirname(projectRoot), { skipPlugins: true });
  const { name, slug, scheme, version, experiments, userInterfaceStyle } = exp;
  return {
    name,
    slug,
    scheme,
    version,
    experiments,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
  };
}
