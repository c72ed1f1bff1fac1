import { existsSync, readdirSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');
export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface Bundle {
  platform: Platform;
  code: string;
  /** The absolute path of every module in it. */
  sources: string[];
}

/** The `dependencies` that `react-native config` prints. */
export type Autolinked = Record<string, { platforms: Partial<Record<Platform, object | null>> }>;

const NEVER_SHIPPED = /^(dev|test|bench)\/|(^|\/)node_modules\/react-native-web\//;
const PACKAGE = /^(?:.*\/)?node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** The class as a key of NativeWind's rules: the bare name is in every screen that uses it. */
const KNOWN_STYLE = /[{,]["']bg-action["']:\{/;

function hasNativeCode(folder: string, platform: Platform) {
  return platform === 'ios'
    ? readdirSync(folder).some(file => file.endsWith('.podspec'))
    : ['build.gradle', 'build.gradle.kts'].some(file => existsSync(join(folder, 'android', file)));
}

function nativeLibraries(paths: string[], platform: Platform) {
  const folders = new Map<string, string>();
  for (const path of paths) {
    const [folder, name] = PACKAGE.exec(path) ?? [];
    if (folder && name && name !== 'react-native') folders.set(name, join(ROOT, folder));
  }
  return [...folders].filter(([, folder]) => hasNativeCode(folder, platform)).map(([name]) => name);
}

/** Why the bundle must not ship, each reason worded to follow "The bundle". */
export function faultsOf({ platform, code, sources }: Bundle, autolinked: Autolinked): string[] {
  const paths = sources.map(source => relative(ROOT, source).replaceAll(sep, '/'));
  const intruder = paths.find(path => NEVER_SHIPPED.test(path));
  const faults = nativeLibraries(paths, platform)
    .filter(name => !autolinked[name]?.platforms[platform])
    .map(name => `uses ${name} without autolinking it`);
  if (intruder) faults.push(`holds ${intruder}`);
  if (!KNOWN_STYLE.test(code)) faults.push('lacks its styles');
  return faults;
}
