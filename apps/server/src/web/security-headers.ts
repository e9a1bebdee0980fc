import type { FastifyHelmetOptions } from '@fastify/helmet';

const OWN = "'self'";
const OWN_OR_MADE_HERE = [OWN, 'data:', 'blob:'];

export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [OWN],
      // CanvasKit is WebAssembly.
      scriptSrc: [OWN, "'wasm-unsafe-eval'"],
      // React Native for Web writes its style sheets at run time.
      styleSrc: [OWN, "'unsafe-inline'"],
      connectSrc: OWN_OR_MADE_HERE,
      imgSrc: OWN_OR_MADE_HERE,
      mediaSrc: OWN_OR_MADE_HERE,
      fontSrc: OWN_OR_MADE_HERE,
      objectSrc: ["'none'"],
      baseUri: [OWN],
      formAction: [OWN],
      frameAncestors: ["'none'"]
    }
  },
  frameguard: { action: 'deny' },
  strictTransportSecurity: { includeSubDomains: false }
};
