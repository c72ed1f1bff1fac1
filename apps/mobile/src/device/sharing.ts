export interface Sharing {
  copy(text: string): void;
  /** Offers a text file through the system's share sheet. */
  shareFile(name: string, text: string): Promise<void>;
  /** Sends the picture at this address to an Instagram story, or else to the share sheet. */
  shareStory(imageUrl: string): Promise<void>;
}

/** Without Instagram the story call reports success and opens nothing, so decide beforehand. */
export const storyRoute = (facebookAppId: string | undefined, hasInstagram: boolean) =>
  facebookAppId && hasInstagram
    ? ({ to: 'instagram', appId: facebookAppId } as const)
    : ({ to: 'sheet' } as const);

/** X takes its picture from the link's preview. */
export const postOnXUrl = (text: string, link: string) =>
  `https://twitter.com/intent/tweet?text=${encodeURIComponent(text)}&url=${encodeURIComponent(link)}`;
