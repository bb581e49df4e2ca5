import { formVersion } from '../api/publishedForms';
import useRead from '../redux/useRead';
import useLoadedForm from './useLoadedForm';

/** The read of one published version, with its lists loaded. With no `formId` it reads nothing. */
const useFormVersion = (formId, version) => {
  const read = useRead(formVersion, { formId, version }, { skip: !formId });
  const loaded = useLoadedForm(read.data);
  return read.data ? loaded : read;
};

export default useFormVersion;
