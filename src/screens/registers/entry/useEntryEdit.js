import { LABEL, valueOf } from '../../../../domain/registers/register';
import { addEntry, editEntry } from '../../../api/registers';
import useWrite from '../../../redux/useWrite';

/** The office's changes to one entry. Each is queued, and shows on the device at once. */
const useEntryEdit = ({ id: registerId, projectId, key }, entry) => {
  const [add, edit] = [useWrite(addEntry), useWrite(editEntry)];
  const { id: entryId, flags } = entry;
  const argOf = (body, effect) => ({
    ...{ projectId, registerId, entryId, body, label: body.label ?? entry.label },
    entryEffects: [{ register: key, entryId, ...effect }],
  });
  const bodyOf = ({ [LABEL]: label, ...properties }) => ({ label, properties });
  return {
    add: (values) => add(argOf(bodyOf(values), { values, creates: true })),
    set: (values) => {
      const seen = Object.fromEntries(
        Object.keys(values).map((name) => [name, valueOf(entry, name)]),
      );
      const unsettled = flags.filter(({ property }) => !(property in values));
      return edit(argOf({ ...bodyOf(values), seen }, { values, flags: unsettled }));
    },
    keep: () =>
      edit(argOf({ keep: true }, { flags: flags.filter(({ code }) => code !== 'orphan') })),
    setArchived: (archived) =>
      edit(argOf({ archived }, { state: archived ? 'archived' : 'active' })),
  };
};

export default useEntryEdit;
