import { checkInputs } from '../../hooks/useAttempt';
import { problemTexts } from '../../i18n/problemTexts';

export const indicatorProblemTexts = (problems) => problemTexts('indicators.problems', problems);

/** Throws a refusal again with its problems in the user's language, each beside its input. */
export const showRefusal = (error) => {
  checkInputs(indicatorProblemTexts(error.problems ?? {}));
  throw error;
};

/** The same for a place that has no inputs to show them beside: the first becomes the message. */
export const sayRefusal = (error) => {
  const [message] = Object.values(indicatorProblemTexts(error.problems ?? {}));
  throw message ? new Error(message) : error;
};
