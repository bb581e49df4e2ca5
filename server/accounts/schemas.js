import { MIN_PASSWORD_LENGTH } from '../../domain/limits.js';
import { flag, id, record, text } from '../http/schemas.js';

export const secret = { type: 'string', maxLength: 1000 };
export const newPassword = { ...secret, minLength: MIN_PASSWORD_LENGTH };
export const user = record({ id, name: text, email: text, hasPassword: flag });
export const session = record({ token: text, refreshToken: text, user });
