import type { Sharing } from '../../../apps/mobile/src/device/sharing';

const download = async (name: string, href: string) =>
  Object.assign(document.createElement('a'), { download: name, href }).click();

/** A download stands in for the share sheet. */
export const browserSharing: Sharing = {
  copy: text => void navigator.clipboard.writeText(text),
  shareFile: (name, text) => download(name, URL.createObjectURL(new Blob([text]))),
  shareStory: imageUrl => download('hansojeol-story.png', imageUrl),
};
