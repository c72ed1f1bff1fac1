import { palettes } from '@hansojeol/design/tokens';

const { action, reward, page } = palettes.light;

export const Logo = () => (
  <svg className="logo" viewBox="0 0 100 100" aria-hidden>
    <rect width="100" height="100" rx="22.5" fill={action} />
    <rect x="39" y="19.5" width="22" height="9" rx="4.5" fill={page} />
    <rect x="23" y="33.5" width="54" height="10" rx="5" fill={reward} />
    <path
      fill={page}
      fillRule="evenodd"
      d="M29.5 64a20.5 15.5 0 1 0 41 0a20.5 15.5 0 1 0-41 0ZM44 55.4a7.9 10.4-35 0 0 12 17.2a7.9 10.4-35 0 0-12-17.2Z"
    />
  </svg>
);
