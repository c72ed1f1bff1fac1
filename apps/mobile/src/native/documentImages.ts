import {
  DocumentDirectoryPath,
  exists,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { ImageFiles } from '../device/storage';

// iOS moves this folder when the app is updated, which is why only names are stored.
const pathOf = (name: string) => `${DocumentDirectoryPath}/${name}`;

export const documentImages: ImageFiles = {
  write: (name, png) => writeFile(pathOf(name), png, 'base64'),
  read: async name => ((await exists(pathOf(name))) ? readFile(pathOf(name), 'base64') : null),
  async remove(name) {
    if (await exists(pathOf(name))) await unlink(pathOf(name));
  },
  uriOf: name => `file://${pathOf(name)}`,
};
