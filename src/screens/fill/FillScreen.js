import { useCallback, useState } from 'react';
import { newId } from '../../services/newId';
import DraftLoader from './DraftLoader';
import SavedPage from './SavedPage';

/** The address names the draft from its first write on, so that a reload resumes it. */
const FillScreen = ({ route: { params }, navigation }) => {
  const [nextId, setNextId] = useState(newId);
  const [savedId, setSavedId] = useState();
  const id = params.draftId ?? nextId;

  const startNew = useCallback(
    (justSaved) => {
      setSavedId(justSaved);
      setNextId(newId());
      navigation.setParams({ draftId: undefined });
    },
    [navigation],
  );

  if (savedId && !params.draftId) {
    return <SavedPage submissionId={savedId} onFillAnother={() => setSavedId(undefined)} />;
  }
  return (
    <DraftLoader
      key={id}
      {...{ id, params }}
      onStored={() => navigation.isFocused() && navigation.setParams({ draftId: id })}
      onSubmitted={startNew}
      onStartNew={() => startNew()}
    />
  );
};

export default FillScreen;
