import { useCallback, useState } from 'react';
import { newId } from '../../services/newId';
import DraftLoader from './DraftLoader';
import SavedPage from './SavedPage';

/** The address names the draft from its first write on, so that a reload resumes it. */
const FillScreen = ({ route: { params }, navigation }) => {
  const [nextId, setNextId] = useState(newId);
  const [saved, setSaved] = useState();
  const [reloads, setReloads] = useState(0);
  const { formId, taskId, entryId, draftId } = params;
  const id = draftId ?? nextId;
  // Once this id is a stored draft's, a new form must never be given it.
  if (draftId === nextId) setNextId(newId());

  const startNew = useCallback(
    (submissionId) => {
      setSaved(submissionId && { submissionId, formId });
      setNextId(newId());
      navigation.setParams({ draftId: undefined, registerKey: undefined, entryId: undefined });
    },
    [navigation, formId],
  );

  if (saved?.formId === formId && !draftId) {
    return (
      <SavedPage submissionId={saved.submissionId} onFillAnother={() => setSaved(undefined)} />
    );
  }
  return (
    <DraftLoader
      key={`${id} ${formId} ${taskId} ${entryId} ${reloads}`}
      {...{ id, params }}
      onStored={() => navigation.isFocused() && navigation.setParams({ draftId: id })}
      onSubmitted={startNew}
      onReload={() => setReloads(reloads + 1)}
      onStartNew={() => startNew()}
    />
  );
};

export default FillScreen;
