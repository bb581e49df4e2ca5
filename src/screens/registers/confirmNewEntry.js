import { effectsOf } from '../../../domain/registers/effects';
import { findLookAlikes } from '../../../domain/registers/lookAlikes';
import { newEntry, withValues } from '../../../domain/registers/register';
import { confirm } from '../../components/confirm';
import { formatFacts } from '../../i18n/format';
import { entryFacts, entryName, words } from './wording';

const MOST_NAMED = 5;

/** Whether to add an entry with these values. It asks only if one like it is there already. */
export const confirmNewEntry = async ({ register, entries }, id, values) => {
  const alike = findLookAlikes(entries, withValues(newEntry(id), values)).slice(0, MOST_NAMED);
  const lines = alike.map((entry) => formatFacts(entryName(entry), entryFacts(register, entry)));
  return (
    alike.length === 0 ||
    confirm({
      title: words('alike.title'),
      message: [words('alike.message', { name: register.name }), ...lines].join('\n'),
      action: words('alike.add'),
      cancel: words('alike.back'),
    })
  );
};

/** The same for a record that is about to be submitted. A register that is not at hand stops nothing. */
export const confirmRecordsEntry = async (copies, form, answers, record) => {
  const made = effectsOf(form, answers, record).find(({ creates }) => creates);
  const opened = made && (await copies.openStored(form.projectId, made.register));
  return !opened || confirmNewEntry(opened, made.entryId, made.values);
};
