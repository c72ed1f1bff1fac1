import type { CardShare } from '@hansojeol/study';

// X and KakaoTalk remember previews by address, so each signature gets addresses of its own.
const versionQuery = ({ signatureUrl }: CardShare) => signatureUrl?.match(/\?.*/)?.[0] ?? '';

export const sharePath = (share: CardShare) => `/c/${share.shareSlug}${versionQuery(share)}`;

export const storyPath = (share: CardShare) =>
  `/c/${share.shareSlug}/story.png${versionQuery(share)}`;
