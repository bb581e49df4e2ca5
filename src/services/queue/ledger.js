export { readCounter } from './itemStore.js';
