import { phone } from '../phone';

export default { getConfig: () => ({ config: phone.config }) };
