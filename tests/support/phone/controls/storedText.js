import { phone } from '../phone';

export default () => ({
  /** All that the device stores but photos, a line for each key. */
  storedText: async () => [...phone.storage.fieldframe].join('\n'),
});
