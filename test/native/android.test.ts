import { existsSync, readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { fontFiles, palettes } from '@hansojeol/design/tokens';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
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

const MAIN = 'android/app/src/main';
const RES = `${MAIN}/res`;
const CLASSES = `${MAIN}/java/${APP_ID.replace('.', '/')}`;

const manifest = readXml(MAIN, 'AndroidManifest.xml');
const gradle = read('android/app/build.gradle');
const declared = (tag: string) => elements(manifest, tag).map(attributes);

const resourceFiles = readdirSync(locate(RES)).flatMap(folder =>
  readdirSync(locate(RES, folder)).map(file => ({ folder, file, type: folder.split('-')[0] })),
);

const values = (file: string, tag: string) =>
  Object.fromEntries(
    elements(readXml(RES, file), tag).map(value => [attributes(value).name, value.textContent]),
  );

/** The pixels that are more solid than clear, each with its distance from the centre. */
async function solidPixels(file: string) {
  const { data, info } = await sharp(locate(RES, file)).raw().toBuffer({ resolveWithObject: true });
  const centre = info.width / 2;
  return Array.from({ length: info.width ** 2 }, (_, index) => index)
    .filter(index => data[index * 4 + 3] > 127)
    .map(index => ({
      darkest: Math.min(...data.subarray(index * 4, index * 4 + 3)),
      radius: Math.hypot((index % info.width) - centre, Math.floor(index / info.width) - centre),
    }));
}

describe('the manifest', () => {
  it('asks only for the network and for reminders', () => {
    const kept = declared('uses-permission').filter(({ node }) => node !== 'remove');
    expect(kept.map(({ name }) => name.replace('android.permission.', ''))).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it("keeps or removes every permission in a library's source manifest", () => {
    const added = Object.keys(JSON.parse(read('package.json')).dependencies)
      .map(name => locate('../../node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(path => existsSync(path))
      .flatMap(path => elements(readXml(path), 'uses-permission'))
      .map(permission => attributes(permission).name);
    expect(added).not.toEqual([]);
    expect(declared('uses-permission').map(({ name }) => name)).toEqual(
      expect.arrayContaining(added),
    );
  });

  it('starts the registered component upright, behind the splash', () => {
    const [activity] = declared('activity');
    expect(activity).toMatchObject({ screenOrientation: 'portrait', theme: '@style/BootTheme' });
    const source = read(CLASSES, `${activity.name.slice(1)}.kt`);
    expect(source).toContain(`getMainComponentName(): String = "${app.name}"`);
    expect(source).toMatch(/RNScreensFragmentFactory\(\).*RNBootSplash\.init.*super\.onCreate/s);
  });

  it('names its application class and keeps it out of backups', () => {
    const [application] = declared('application');
    expect(readdirSync(locate(CLASSES))).toContain(`${application.name.slice(1)}.kt`);
    expect(application.allowBackup).toBe('false');
  });

  it("sees Instagram and KakaoTalk, and receives Kakao's redirect", () => {
    expect(declared('package')).toEqual([
      { name: 'com.instagram.android' },
      { name: 'com.kakao.talk' },
    ]);
    expect(declared('activity')).toContainEqual({
      name: 'com.kakao.sdk.auth.AuthCodeHandlerActivity',
      exported: 'true',
    });
    const [placeholder] = captures(gradle, /manifestPlaceholders\.put\("(\w+)"/g);
    expect(declared('data')).toEqual([{ host: 'oauth', scheme: `kakao\${${placeholder}}` }]);
  });
});

describe('the resources', () => {
  it('hold everything that the manifest and other resources name', () => {
    const defined = resourceFiles.flatMap(({ folder, file, type }) =>
      type === 'values'
        ? elements(readXml(RES, folder, file), '*').map(
            value => `@${value.tagName}/${attributes(value).name}`,
          )
        : `@${type}/${parse(file).name}`,
    );
    const documents = resourceFiles
      .filter(({ file }) => file.endsWith('.xml'))
      .map(({ folder, file }) => readXml(RES, folder, file));
    const named = [manifest, ...documents]
      .flatMap(document => elements(document, '*'))
      .flatMap(element => [element.textContent, ...Object.values(attributes(element))])
      // AppCompat supplies the names that start with abc_.
      .filter(value => /^@\w+\/(?!abc_)\w+$/.test(value));
    expect(named).toContain('@drawable/bootsplash_logo');
    expect(named.filter(name => !defined.includes(name))).toEqual([]);
  });

  it('give the display name', () => {
    expect(values('values/strings.xml', 'string')).toEqual({ app_name: app.displayName });
  });

  it.each([
    ['values', palettes.light],
    ['values-night', palettes.dark],
  ])('take the colours in %s from the design tokens', (folder, { page, action }) => {
    expect(values(`${folder}/colors.xml`, 'color')).toMatchObject({ page, action });
  });

  it.each([
    ['mipmap', 'ic_launcher', 48],
    ['mipmap', 'ic_launcher_foreground', 108],
    ['drawable', 'ic_notification', 24],
    ['drawable', 'bootsplash_logo', 288],
  ])('have %s/%s at every density', async (type, name, dp) => {
    for (const [density, scale] of Object.entries({ m: 1, h: 1.5, xh: 2, xxh: 3, xxxh: 4 })) {
      const image = await sharp(locate(RES, `${type}-${density}dpi/${name}.png`)).metadata();
      expect(image).toMatchObject({ format: 'png', width: dp * scale, height: dp * scale });
    }
  });

  it.each([
    ['mipmap-mdpi/ic_launcher_foreground.png', 66],
    ['drawable-mdpi/bootsplash_logo.png', 192],
  ])('keep %s inside the %i dp circle that Android never crops', async (file, diameter) => {
    const pixels = await solidPixels(file);
    expect(pixels).not.toEqual([]);
    expect(pixels.filter(({ radius }) => radius > diameter / 2)).toEqual([]);
  });

  it('draw the notification icon in white on nothing', async () => {
    const pixels = await solidPixels('drawable-mdpi/ic_notification.png');
    expect(pixels.length / 24 ** 2).toSatisfy(share => share > 0.1 && share < 0.5);
    expect(pixels.filter(({ darkest }) => darkest < 250)).toEqual([]);
  });
});

describe('the Gradle scripts', () => {
  it.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])(
    '%s names paths that exist',
    file => {
      const paths = captures(read('android', file), /(?:file|includeBuild)\("([^"]+)"\)/g);
      expect(paths).not.toEqual([]);
      expect(paths.filter(path => !existsSync(locate('android', file, '..', path)))).toEqual([]);
    },
  );

  it('copy every font that the design names', () => {
    const [folder] = captures(gradle, /from file\("([^"]+)"\)/g);
    expect(readdirSync(locate('android/app', folder))).toEqual(
      expect.arrayContaining(Object.values(fontFiles)),
    );
  });

  it("carry the app's id and version", () => {
    expect(captures(gradle, /(?:namespace|applicationId|versionName) "(.+)"/g)).toEqual([
      APP_ID,
      APP_ID,
      version,
    ]);
  });

  it('read only settings that .env.example lists', () => {
    const used = captures(gradle, /env\.get\("(\w+)"\)/g);
    expect(used).toContain('KAKAO_ANDROID_APP_KEY');
    expect(settingNames).toEqual(expect.arrayContaining(used));
  });

  it("use the Brotli module of React Native's OkHttp version", () => {
    const catalog = read('../../node_modules/react-native/gradle/libs.versions.toml');
    const [expectedVersion] = captures(catalog, /^okhttp = "(.+)"/gm);
    expect(captures(gradle, /okhttp-brotli:([\d.]+)/g)).toEqual([expectedVersion]);
  });

  it('never sign a release with the debug key', () => {
    expect(captures(gradle, /release \{\s+signingConfig signingConfigs\.(\w+)/g)).toEqual([
      'release',
    ]);
  });
});
