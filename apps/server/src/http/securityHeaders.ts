import { secureHeaders } from 'hono/secure-headers';

const SELF = ["'self'"];
const NONE = ["'none'"];

/** No script runs and nothing loads from elsewhere, unless a route sends a policy of its own. */
export const securityHeaders = (publicUrl: string) =>
  secureHeaders({
    overwrite: false,
    contentSecurityPolicy: {
      defaultSrc: NONE,
      imgSrc: SELF,
      fontSrc: SELF,
      styleSrc: ["'unsafe-inline'"],
      formAction: SELF,
      baseUri: NONE,
      frameAncestors: NONE,
    },
    strictTransportSecurity: publicUrl.startsWith('https:') && 'max-age=31536000',
    xFrameOptions: 'DENY',
    // Card images are made to be shown on other sites.
    crossOriginResourcePolicy: false,
    // These matter only to retired browsers and plug-ins, and would ride on every sync.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
