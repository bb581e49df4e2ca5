import { listAnswers } from '../../domain/answers/paths.js';
import { foldForSearch } from '../../domain/typed/foldForSearch.js';
import { findPublishedVersion } from '../forms/versions.js';
import { findPersonalKeys } from '../submissions/personal.js';

const quotes = ({ q = '', where = '' }, text) => {
  const words = foldForSearch(q).split(' ').filter(Boolean);
  const answer = foldForSearch(text);
  return (
    (words.length > 0 && words.every((word) => answer.split(' ').includes(word))) ||
    [`"${answer}"`, `'${answer}'`].some((quoted) => foldForSearch(where).includes(quoted))
  );
};

/** Ends the links whose filters quote a personal text of one of these erased submissions. */
export const eraseQuotingLinks = async (trx, rows) => {
  for (const { formId, formVersion, answers } of rows) {
    const ofForm = trx.selectFrom('dataLinks').where('formId', '=', formId);
    for (const link of await ofForm.select(['id', 'filters']).execute()) {
      const personal = await findPersonalKeys(trx, formId);
      const form = await findPublishedVersion(trx, formId, formVersion);
      const isQuoted = ({ field, value }) =>
        value && personal.has(field.key) && quotes(JSON.parse(link.filters), value);
      if (listAnswers(form, JSON.parse(answers), 'text').some(isQuoted))
        await trx.deleteFrom('dataLinks').where('id', '=', link.id).execute();
    }
  }
};
