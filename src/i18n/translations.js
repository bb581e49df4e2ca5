import fr from './locales/fr';

/** The texts of each language but English, or a function that fetches their module. */
export default { fr };
