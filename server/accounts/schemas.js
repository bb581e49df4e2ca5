import { MIN_PASSWORD_LENGTH } from '../../domain/limits.js';
import { flag, id, orNull, record, text } from '../http/schemas.js';

export const secret = { type: 'string', maxLength: 1000 };
export const newPassword = { ...secret, minLength: MIN_PASSWORD_LENGTH };
/** A collector has no address. */
export const address = { email: orNull(text), isCollector: flag };
export const user = record({ id, name: text, ...address, hasPassword: flag });
export const session = record({ token: text, refreshToken: text, user });
