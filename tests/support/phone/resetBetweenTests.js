import { resetPhone, wipePhone } from './phone';

// Once now as well, since modules read the phone's settings as they load.
resetPhone();
beforeEach(resetPhone);
afterAll(wipePhone);
