import { t } from '.';
import { formatNumber } from './format';

/** A problem that stops a form from being saved or published, in words. */
export const formProblemText = ({ code, params }) =>
  t(`builder.problems.${code}`, {
    ...params,
    type: params?.type && t(`builder.types.${params.type}`),
    limit: params?.limit && formatNumber(params.limit),
  });
