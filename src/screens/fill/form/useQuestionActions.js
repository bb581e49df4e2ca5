import { useMemo, useState } from 'react';

/** A message that appeared at once would move whatever the user is pressing from under them. */
const LEAVE_DELAY_MS = 200;

/** A photo answer with the stored photo `name` at `index`, in place of another or after them. */
export const withPhoto = (photos, index, name) =>
  Object.assign([...(photos ?? [])], { [Math.min(index, photos?.length ?? 0)]: `local:${name}` });

/** What questions can do, as one lasting object, and the `views` of those on the page by key. */
const useQuestionActions = (dispatch, openCamera) => {
  const [views] = useState(() => new Map());
  const actions = useMemo(
    () => ({
      answer: (key, value) => dispatch({ type: 'answer', key, change: () => value }),
      leave: (key) => setTimeout(() => dispatch({ type: 'leave', key }), LEAVE_DELAY_MS),
      register: (key, view) => {
        views.set(key, view);
      },
      // Here and not in the question, which may have left the screen by the time the photo is ready.
      takePhoto: async (key, index) => {
        const result = await openCamera({ key, index });
        const change = (photos) => withPhoto(photos, index, result.name);
        if (result.name) dispatch({ type: 'answer', key, change });
        return result;
      },
    }),
    [dispatch, openCamera, views],
  );
  return { actions, views };
};

export default useQuestionActions;
