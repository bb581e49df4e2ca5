/** A browser fetches a language when it is first used, which keeps the first visit small. */
export default {
  ar: () => import('./locales/ar'),
  es: () => import('./locales/es'),
  fr: () => import('./locales/fr'),
  sw: () => import('./locales/sw'),
};
