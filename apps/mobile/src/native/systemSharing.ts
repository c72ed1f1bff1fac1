import { CachesDirectoryPath, downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import { storyRoute, type Sharing } from '../device/sharing';

// On Android, react-native-share can hand out only files in the cache folder.
const cached = (name: string) => `${CachesDirectoryPath}/${name}`;

const openSheet = (path: string, type: string) =>
  Share.open({ url: `file://${path}`, type, failOnCancel: false });

const hasInstagram = async () =>
  Platform.OS === 'android'
    ? (await Share.isPackageInstalled('com.instagram.android')).isInstalled
    : Linking.canOpenURL('instagram-stories://share');

export const systemSharing = (facebookAppId?: string): Sharing => ({
  copy: text => Clipboard.setString(text),

  async shareFile(name, text) {
    await writeFile(cached(name), text, 'utf8');
    await openSheet(cached(name), 'text/plain');
  },

  async shareStory(imageUrl) {
    const path = cached('hansojeol-story.png');
    const { statusCode } = await downloadFile({ fromUrl: imageUrl, toFile: path }).promise;
    // iOS would crash on a file that is no picture.
    if (statusCode !== 200) throw new Error(`The story image answered ${statusCode}.`);
    const route = storyRoute(facebookAppId, await hasInstagram());
    await (route.to === 'sheet'
      ? openSheet(path, 'image/png')
      : Share.shareSingle({
          social: Social.InstagramStories,
          appId: route.appId,
          backgroundImage: `file://${path}`,
        }));
  },
});
