/** Accounts that exist only in a development database. Their codes are printed as they are sent. */
export const SAMPLE_LEARNER = 'learner@hansojeol.test';
export const SAMPLE_EDITOR = 'editor@hansojeol.test';

/** What the preview's Kakao button sends, and all that the local server's Kakao accepts. */
export const SAMPLE_KAKAO_TOKEN = 'sample-kakao-token';
