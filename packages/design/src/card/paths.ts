import type { CardShare } from '@hansojeol/study';

export type CardImageName = 'card.jpg' | 'preview.png' | 'story.png';

// X and KakaoTalk remember previews by address, so each signature gets addresses of its own.
const versionQuery = ({ signatureUrl }: CardShare) => signatureUrl?.match(/\?.*/)?.[0] ?? '';

export const sharePath = (share: CardShare) => `/c/${share.shareSlug}${versionQuery(share)}`;

export const imagePath = (share: CardShare, name: CardImageName) =>
  `/c/${share.shareSlug}/${name}${versionQuery(share)}`;

export const storyPath = (share: CardShare) => imagePath(share, 'story.png');
