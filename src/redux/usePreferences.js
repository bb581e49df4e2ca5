import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { preferencesChanged } from './preferences';

/** The choices that this device remembers. Each is null until it is made. */
const usePreferences = () => {
  const dispatch = useDispatch();
  const setters = useMemo(
    () => ({
      setLanguage: (language) => dispatch(preferencesChanged({ language })),
      setFormLanguages: (formLanguages) => dispatch(preferencesChanged({ formLanguages })),
      setHiddenColumns: (hiddenColumns) => dispatch(preferencesChanged({ hiddenColumns })),
      setHiddenSteps: (hiddenSteps) => dispatch(preferencesChanged({ hiddenSteps })),
      setOrgId: (orgId) => dispatch(preferencesChanged({ orgId })),
    }),
    [dispatch],
  );
  return { ...useSelector(({ preferences }) => preferences), ...setters };
};

export default usePreferences;
