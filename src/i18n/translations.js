import ar from './locales/ar';
import es from './locales/es';
import fr from './locales/fr';
import sw from './locales/sw';

/** The texts of each language but English, or a function that fetches their module. */
export default { ar, es, fr, sw };
