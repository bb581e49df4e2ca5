/** A browser fetches a language when it is first used, which keeps the first visit small. */
export default { fr: () => import('./locales/fr') };
