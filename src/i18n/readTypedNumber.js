import { t } from '.';
import { readNumber } from '../../domain/typed/readNumber';

/** Reads a number that was typed by someone who uses the app in its present language. */
export const readTypedNumber = (text) => readNumber(text, { decimalMark: t('common.decimalMark') });
