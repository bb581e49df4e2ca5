import helmet from '@fastify/helmet';

const SELF = "'self'";

const OWN_SOURCES = {
  'default-src': [SELF],
  'script-src': [SELF],
  // react-native-web writes its styles at run time.
  'style-src': [SELF, "'unsafe-inline'"],
  'img-src': [SELF, 'blob:', 'data:'],
  'font-src': [SELF, 'data:'],
  'connect-src': [SELF, 'blob:', 'data:'],
  'worker-src': [SELF],
  'frame-src': [SELF],
  'frame-ancestors': ["'none'"],
  'object-src': ["'none'"],
  'base-uri': [SELF],
  'form-action': [SELF],
};

// What the Maps JavaScript API's content security policy guide asks for, less Google Fonts, which
// is another hosted service. The map's controls fall back on the device's fonts.
const GOOGLE = ['googleapis', 'gstatic', 'google', 'ggpht', 'googleusercontent'].map(
  (domain) => `https://*.${domain}.com`,
);
const MAP_SOURCES = {
  'script-src': [...GOOGLE, "'unsafe-eval'", 'blob:'],
  'img-src': GOOGLE,
  'connect-src': GOOGLE,
  'worker-src': ['blob:'],
  'frame-src': ['https://*.google.com'],
};

/** Sets the security headers. Pages may load from this server alone, and Google Maps given a key. */
export const setSecurityHeaders = async (app) => {
  const extra = app.settings.googleMapsApiKey ? MAP_SOURCES : {};
  const directives = Object.fromEntries(
    Object.entries(OWN_SOURCES).map(([name, own]) => [name, [...own, ...(extra[name] ?? [])]]),
  );
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: { includeSubDomains: false },
    // Google checks a restricted key against the page's origin.
    referrerPolicy: { policy: 'strict-origin' },
  });
  // Unless a route says otherwise: a phone's or a shared browser's HTTP cache must keep no data.
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
};
