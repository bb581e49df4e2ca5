import { useEffect, useMemo, useState } from 'react';
import { FORM_FORMAT } from '../../domain/forms/format';
import { withListRows } from '../../domain/forms/lists';
import { entryOf, oncePerObject } from '../../domain/memoize';
import { registerListsOf, withRegisterRows } from '../../domain/registers/asList';
import { formFile } from '../api/publishedForms';
import useAccount from '../redux/useAccount';
import useProject from './useProject';

const TOO_NEW = { code: 'app_too_old' };

// The lists of the form that was opened last stay in memory, since it is the likeliest to be next.
const recentFiles = oncePerObject(() => new Map());

const listFilesOf = (form) => form?.files?.filter(({ kind }) => kind === 'list') ?? [];

const loadLists = (account, form) => {
  const recent = recentFiles(account);
  const wanted = listFilesOf(form).map(({ hash }) => hash);
  [...recent.keys()].forEach((hash) => wanted.includes(hash) || recent.delete(hash));
  return withListRows(form, async ({ hash, kind }) => {
    const table =
      recent.get(hash) ??
      (await account.reader.fetch(formFile, { formId: form.id, hash, kind })).data;
    recent.set(hash, table);
    return table;
  });
};

// The rows of a list of records all ask for the same form.
const loadings = new WeakMap();

const loadOnce = (account, form) =>
  entryOf(loadings, form, () =>
    loadLists(account, form).catch((error) => {
      loadings.delete(form);
      throw error;
    }),
  );

/**
 * A form as the engine needs it, with the rows of its list files and registers, from the device if it can.
 * It gives a read's `{ data, error, refetch }`. A form of a later format than this app's is an error.
 */
const useLoadedForm = (form) => {
  const account = useAccount();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  const isTooNew = form?.format > FORM_FORMAT;
  const hasRegisters = registerListsOf(form).length > 0;
  const needsLists = !isTooNew && (hasRegisters || listFilesOf(form).length > 0);
  const projectId = useProject()?.projectId ?? form?.projectId;

  useEffect(() => {
    if (!needsLists || !account) return undefined;
    let isWanted = true;
    const withRegisters = (loaded) =>
      withRegisterRows(loaded, (key) => account.registers.tableOf(projectId, key));
    const load = () =>
      loadOnce(account, form)
        .then(withRegisters)
        .then(
          (data) => isWanted && setResult((last) => (last.data === data ? last : { form, data })),
          (error) => isWanted && setResult({ form, error }),
        );
    load();
    const unsubscribe = hasRegisters ? account.registers.subscribe(load) : undefined;
    return () => {
      isWanted = false;
      unsubscribe?.();
    };
  }, [account, form, needsLists, hasRegisters, projectId, attempt]);

  return useMemo(() => {
    const refetch = () => {
      setResult({});
      setAttempt((count) => count + 1);
    };
    if (isTooNew) return { error: TOO_NEW, refetch };
    if (!needsLists) return { data: form, refetch };
    // `earlier` lets a preview stay on screen while its edited form is made ready.
    return result.form === form ? { ...result, refetch } : { earlier: result.data, refetch };
  }, [form, isTooNew, needsLists, result]);
};

export default useLoadedForm;
