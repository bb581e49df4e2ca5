import { answerTo } from '../../../../domain/answers/values';

/** The place after the last page. Every other place is a question's key, which cannot hold a "#". */
export const SUMMARY = '#summary';

const withKeys = (set, keys) => new Set([...set, ...keys]);

/**
 * `visit` is the place that the user was last taken to, and `place` is where they have got to since.
 * A problem shows only once its question is in `left`, so that nobody is told off while typing.
 */
export const startFilling = ({ answers = {}, place }) => ({
  answers,
  place,
  visit: { place },
  left: new Set(Object.keys(answers)),
  hasSeenSummary: place === SUMMARY,
});

const STEPS = {
  /** `change` gives the new answer from the old one. Null is no answer. */
  answer: (state, { key, change }) => {
    const value = change(answerTo(state.answers, key));
    const answers = { ...state.answers, [key]: value };
    // A tap on a choice does not take the focus from a phone's text box, yet the user has left it.
    const left = withKeys(
      state.left,
      state.editing && state.editing !== key ? [state.editing] : [],
    );
    if (value === null) {
      delete answers[key];
      left.delete(key);
    }
    return { ...state, answers, left, place: key, editing: key };
  },

  leave: (state, { key }) =>
    state.left.has(key) ? state : { ...state, left: withKeys(state.left, [key]) },

  /** `passed` holds the keys of the questions that the user has gone past. */
  go: (state, { place, focuses, passed = [] }) => ({
    ...state,
    place,
    visit: { place, focuses },
    left: withKeys(state.left, state.editing ? [...passed, state.editing] : passed),
    editing: undefined,
    hasSeenSummary: state.hasSeenSummary || place === SUMMARY,
  }),
};

export const fillReducer = (state, step) => STEPS[step.type](state, step);
