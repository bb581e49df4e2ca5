import { t } from '../../i18n';
import { errorText, fieldTexts } from '../../i18n/errorText';

/** Why an item was not sent, naming the photo or the answers at fault. */
export const reasonText = (reason) => {
  const photo = reason.photo && { number: reason.photo.index + 1, question: reason.photo.label };
  if (reason.code === 'photoMissing') return t('sync.photoMissing', photo);
  const main = errorText(reason);
  const details = fieldTexts(reason).flatMap(([, text]) => (main.includes(text) ? [] : [text]));
  return [...new Set([photo && t('sync.photoRefused', photo), main, ...details])]
    .filter(Boolean)
    .join('\n');
};
