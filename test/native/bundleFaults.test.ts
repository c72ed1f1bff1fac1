import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { faultsOf, PLATFORMS, ROOT } from '../../dev/bundle/faults';

const STYLED = 'inject({rules:{"bg-action":{n:[]}}})';
const autolinked = {
  'react-native-svg': { platforms: { android: {}, ios: {} } },
  'react-native-reanimated': { platforms: { android: null, ios: null } },
};

describe.each(PLATFORMS)('a bundle for %s', platform => {
  const faults = (source: string, code = STYLED) =>
    faultsOf({ platform, code, sources: [join(ROOT, source)] }, autolinked);

  it.each([
    'apps/mobile/index.js',
    'packages/study/src/index.ts',
    'node_modules/yup/test/index.js',
    'node_modules/react-native/index.js',
    'node_modules/react-native-svg/src/index.ts',
  ])('may hold %s', source => {
    expect(faults(source)).toEqual([]);
  });

  it.each([
    'dev/samples/catalogue.ts',
    'test/native/files.ts',
    'bench/measure.ts',
    'node_modules/react-native-web/dist/index.js',
  ])('may not hold %s', source => {
    expect(faults(source)).toEqual([`holds ${source}`]);
  });

  it.each(['@notifee/react-native', 'react-native-reanimated', 'react-native-webview'])(
    'needs %s to be autolinked',
    name => {
      expect(faults(`node_modules/${name}/index.js`)).toEqual([
        `uses ${name} without autolinking it`,
      ]);
    },
  );

  it('needs the rule of a class, and not only its name', () => {
    expect(faults('apps/mobile/index.js', 'jsx(View,{className:"bg-action"})')).toEqual([
      'lacks its styles',
    ]);
  });
});
