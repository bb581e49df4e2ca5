import { compact } from '../db/sqlite.js';
import { keepingErrorCodes } from './keepingErrorCodes.js';

export default keepingErrorCodes(compact);
