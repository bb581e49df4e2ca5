import { useEffect, useMemo, useState } from 'react';
import { answerAt, pathText } from '../../../domain/answers/paths';
import { readRecord } from '../../../domain/engine';
import { languageFor } from '../../../domain/forms/languages';
import { withListRows } from '../../../domain/forms/lists';
import { oncePerObject } from '../../../domain/memoize';
import { withRegisterRows } from '../../../domain/registers/asList';
import { formFile, formVersion } from '../../api/publishedForms';
import { submissionPages } from '../../api/review';
import useAccount from '../../redux/useAccount';
import useRead from '../../redux/useRead';

/** The earlier versions that these records were made on, by number, as they come in. */
const useEarlierVersions = ({ id: formId, version: newest }, records) => {
  const { reader, registers } = useAccount();
  const [loaded, setLoaded] = useState({});
  const numbers = new Set(records.map((record) => record.formVersion));
  const version = [...numbers].find((number) => number !== newest && !loaded[number]);
  useEffect(() => {
    if (!version) return;
    const fetch = async (read, arg) => (await reader.fetch(read, { formId, ...arg })).data;
    fetch(formVersion, { version })
      .then((form) => withListRows(form, ({ hash, kind }) => fetch(formFile, { hash, kind })))
      .then((form) => withRegisterRows(form, (key) => registers.tableOf(form.projectId, key)))
      .then((form) => setLoaded((others) => ({ ...others, [version]: form })))
      // The newest version's labels then stand in.
      .catch(() => {});
  }, [reader, registers, formId, version]);
  return loaded;
};

const NONE = [];

/**
 * The read of the `pages` that the filters keep, and their `rows`. Each is a `TableRow` with a
 * `key`, and the `source` that words its answers by its own version. While other filters' rows are
 * on their way the last ones stay, so that the table keeps its place.
 */
const useRows = (form, filters, language) => {
  const pages = useRead(submissionPages, filters);
  const [last, setLast] = useState({});
  if (pages.data && pages.data !== last.items)
    setLast({ items: pages.data, repeat: filters.repeat });
  const mayStay = !pages.error && last.repeat === filters.repeat;
  const items = pages.data ?? ((mayStay && last.items) || NONE);

  const earlier = useEarlierVersions(form, items);
  const rowOf = useMemo(
    () =>
      oncePerObject((record) => {
        const { id, path = [], answers, submittedByName: username } = record;
        const own = earlier[record.formVersion] ?? form;
        const facts = { ...record, username, language: languageFor(own, language) };
        const source = {
          form: own,
          language: facts.language,
          reading: readRecord(own, answers, facts),
        };
        return {
          key: pathText([id, ...path]),
          record,
          path,
          answers: answerAt(answers, path),
          source,
        };
      }),
    [earlier, form, language],
  );
  return { pages, rows: useMemo(() => items.map(rowOf), [items, rowOf]) };
};

export default useRows;
