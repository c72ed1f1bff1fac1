/** The pages that the stores and YouTube require. The server sends them and the app links to them. */
export const LEGAL_PAGES = {
  terms: { title: '이용약관', path: '/terms' },
  privacy: { title: '개인정보 처리방침', path: '/privacy' },
  deletion: { title: '계정 삭제 안내', path: '/delete-account' },
};
