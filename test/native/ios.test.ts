import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fontFiles, palettes } from '@hansojeol/design/tokens';
import plist from 'plist';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import xcode from 'xcode';
import {
  app,
  APP_ID,
  attributes,
  captures,
  elements,
  locate,
  read,
  readXml,
  settingNames,
  version,
} from './files';

const TARGET = 'ios/Hansojeol';
const CATALOG = `${TARGET}/Images.xcassets`;

const info = plist.parse(read(TARGET, 'Info.plist'));
const { project } = xcode.project(locate(`${TARGET}.xcodeproj/project.pbxproj`)).parseSync().hash;
const objects = Object.assign({}, ...Object.values(project.objects));
const root = objects[project.rootObject];
const follow = references => references.map(({ value }) => objects[value]);
const [target] = follow(root.targets);
const phases = follow(target.buildPhases);
const configurations = owner => follow(objects[owner.buildConfigurationList].buildConfigurations);
const assetSet = (name: string) => JSON.parse(read(CATALOG, name, 'Contents.json'));

/** Each file of a group with its path, less what CocoaPods and the build produce. */
function filesUnder(id: string, folder: string): [string, string][] {
  const { path = '', children, sourceTree } = objects[id];
  if (path === 'Pods' || sourceTree === 'BUILT_PRODUCTS_DIR') return [];
  const place = join(folder, path.replaceAll('"', ''));
  return children?.flatMap(({ value }) => filesUnder(value, place)) ?? [[id, place]];
}

const files = new Map(filesUnder(root.mainGroup, locate('ios')));
const builtIn = (kind: string) =>
  follow(phases.find(({ isa }) => isa === kind).files).map(({ fileRef }) =>
    basename(files.get(fileRef)),
  );
const resources = builtIn('PBXResourcesBuildPhase');

describe('the Xcode project', () => {
  it('refers only to objects that it defines', () => {
    const ids = captures(JSON.stringify(objects), /"([0-9A-F]{24})"/g);
    expect(ids).toContain(root.mainGroup);
    expect(ids.filter(id => !objects[id])).toEqual([]);
  });

  it('names files that exist', () => {
    expect([...files.values()]).toContain(locate(TARGET, 'Info.plist'));
    expect([...files.values()].filter(path => !existsSync(path))).toEqual([]);
  });

  it("builds in every file of the target's folder", () => {
    const built = ['Info.plist', ...builtIn('PBXSourcesBuildPhase'), ...resources];
    const present = readdirSync(locate(TARGET)).filter(name => !name.startsWith('.'));
    expect(built).toEqual(expect.arrayContaining(present));
  });

  it.each(configurations(target))("gives $name the app's id and version", ({ buildSettings }) => {
    expect(buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: APP_ID,
      MARKETING_VERSION: version,
    });
    expect(locate('ios', buildSettings.INFOPLIST_FILE)).toBe(locate(TARGET, 'Info.plist'));
  });

  it.each(configurations(root))(
    "carries Kakao's key from .env to the Info.plist of $name",
    configuration => {
      const scheme = readXml(`${TARGET}.xcodeproj/xcshareddata/xcschemes/Hansojeol.xcscheme`);
      const [{ scriptText }] = elements(scheme, 'ActionContent').map(attributes);
      const [generator, settingsFolder, output] = captures(scriptText, /"\$\{SRCROOT}\/(.+?)"/g);
      expect(existsSync(locate('ios', generator))).toBe(true);
      expect(locate('ios', settingsFolder)).toBe(locate());

      const xcconfig = read(files.get(configuration.baseConfigurationReference));
      expect(xcconfig).toContain(`#include? "${output}"`);
      const [setting] = captures(xcconfig, /^KAKAO_APP_KEY = \$\((\w+):default=\w+\)$/gm);
      expect(settingNames).toContain(setting);
      expect(info.KAKAO_APP_KEY).toBe('$(KAKAO_APP_KEY)');
      expect(info.CFBundleURLTypes).toMatchObject([
        { CFBundleURLSchemes: ['kakao$(KAKAO_APP_KEY)'] },
      ]);
    },
  );

  it.each([
    ['Debug', 'http://localhost:3000', 0],
    ['Release', 'https://api.example.com', 0],
    ['Release', 'http://localhost:3000', 1],
    ['Release', '', 1],
  ])('checks a %s build for "%s" with exit status %i', (CONFIGURATION, API_URL, status) => {
    const check = phases.find(({ name }) => name === '"Check release settings"');
    const run = spawnSync(check.shellPath, ['-c', JSON.parse(check.shellScript)], {
      env: { CONFIGURATION, API_URL },
    });
    expect(run.status).toBe(status);
  });
});

describe('Info.plist', () => {
  it('describes an upright Korean app that can find KakaoTalk and Instagram', () => {
    expect(info).toMatchObject({
      CFBundleDisplayName: app.displayName,
      CFBundleDevelopmentRegion: 'ko',
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      LSApplicationQueriesSchemes: ['kakaokompassauth', 'instagram-stories'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
    expect(root.developmentRegion).toBe('ko');
  });

  it('asks only for the photo library, in Korean', () => {
    expect(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
      ['NSPhotoLibraryAddUsageDescription', expect.stringMatching(/요\.$/)],
      ['NSPhotoLibraryUsageDescription', expect.stringMatching(/요\.$/)],
    ]);
  });

  it("lists the design's fonts, all of which are built in", () => {
    expect(info.UIAppFonts).toEqual(Object.values(fontFiles).toSorted());
    expect(resources).toEqual(expect.arrayContaining(info.UIAppFonts));
  });

  it('names a scene delegate that starts the registered component', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const name = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
    expect(read(TARGET, `${name}.swift`)).toMatch(
      new RegExp(`class ${name}:.*withModuleName: "${app.name}"`, 's'),
    );
  });

  it('names a splash whose logo and colours are in the asset catalog', async () => {
    const storyboard = readXml(TARGET, `${info.UILaunchStoryboardName}.storyboard`);
    expect(read(TARGET, 'AppDelegate.swift')).toContain(
      `initWithStoryboard("${info.UILaunchStoryboardName}"`,
    );

    const [logo] = elements(storyboard, 'image').map(attributes);
    for (const { filename, scale } of assetSet(`${logo.name}.imageset`).images) {
      const { width } = await sharp(locate(CATALOG, `${logo.name}.imageset`, filename)).metadata();
      expect(width).toBe(Number(logo.width) * parseInt(scale));
    }

    const [page] = elements(storyboard, 'namedColor').map(attributes);
    const shades = assetSet(`${page.name}.colorset`).colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '');
    });
    expect(shades).toEqual([palettes.light.page, palettes.dark.page]);
  });
});

it.each(assetSet('AppIcon.appiconset').images)(
  'the icon is opaque at $size, $scale',
  async ({ filename, size, scale }) => {
    const side = parseInt(size) * parseInt(scale);
    const icon = await sharp(locate(CATALOG, 'AppIcon.appiconset', filename)).metadata();
    expect(icon).toMatchObject({ format: 'png', width: side, height: side, hasAlpha: false });
  },
);

it('the privacy manifest declares what an account holds, as linked and not for tracking', () => {
  const held = [
    'EmailAddress',
    'PhoneNumber',
    'Name',
    'UserID',
    'SearchHistory',
    'ProductInteraction',
    'OtherUserContent',
  ];
  expect(plist.parse(read(TARGET, 'PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: held.map(type => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
    })),
  });
});
