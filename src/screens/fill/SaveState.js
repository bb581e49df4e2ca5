import { useEffect, useState } from 'react';
import { t } from '../../i18n';

const TEXTS = { saving: 'fill.saving', saved: 'fill.draftSaved', failed: 'fill.notSaved' };

/** Longer than the gap between two keys, so that the header holds still during typing. */
const SAVED_AFTER_MS = 600;

/** Says whether the draft that `keeper` writes is in storage. */
const SaveState = ({ keeper }) => {
  const [shown, setShown] = useState(keeper.state);
  useEffect(() => {
    let timer;
    const stopListening = keeper.subscribe(() => {
      const state = keeper.state();
      clearTimeout(timer);
      setShown(state === 'saved' ? 'saving' : state);
      if (state === 'saved') timer = setTimeout(setShown, SAVED_AFTER_MS, state);
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [keeper]);
  return t(TEXTS[shown] ?? 'fill.savedAsYouGo');
};

export default SaveState;
