import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import Metro from 'metro';

const REPOSITORY = join(import.meta.dirname, '../..');
export const MOBILE = join(REPOSITORY, 'apps/mobile');
const ENTRY = 'dev/preview/page/main';

const config = mergeConfig(getDefaultConfig(MOBILE), {
  watchFolders: [REPOSITORY],
  reporter: { update() {} },
  server: { port: 0, unstable_serverRoot: REPOSITORY },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  resolver: {
    useWatchman: false,
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    // The preview's one mapping: the same components, drawn by the browser's renderer.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        name === 'react-native' ? 'react-native-web' : name,
        platform,
      ),
  },
});

/** The preview's script as a release build, for tests and benchmarks. */
export async function buildReleaseScript(minify: boolean): Promise<string> {
  const entry = join(REPOSITORY, `${ENTRY}.tsx`);
  const { code } = await Metro.runBuild(config, {
    entry,
    platform: 'web',
    dev: false,
    minify,
  });
  return code;
}

/** Watches the source. The function that it returns gives the script as it is now. */
export async function watchScript(): Promise<() => Promise<string>> {
  const { httpServer } = await Metro.runServer(config, { host: '127.0.0.1' });
  const { port } = httpServer.address() as AddressInfo;
  return async () => {
    const response = await fetch(`http://127.0.0.1:${port}/${ENTRY}.bundle?platform=web`);
    if (!response.ok) throw new Error((await response.json()).message);
    return response.text();
  };
}
