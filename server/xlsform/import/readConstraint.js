import { depthOf } from '../../../domain/forms/conditions.js';
import { MAX_CONDITION_DEPTH } from '../../../domain/limits.js';
import {
  allOf,
  answered,
  assume,
  closeGaps,
  gap,
  not,
  requirementsOf,
} from '../expression/logic.js';
import { tidy } from '../expression/tidy.js';
import { toCondition, toRawCondition } from '../expression/toCondition.js';
import { takeBounds } from './bounds.js';
import { splitExclusive } from './exclusiveOptions.js';
import { hasOtherField, skippedFor, withoutSkipGuards } from './otherFields.js';
import { boundsAround, splitCodes } from './specialValues.js';

/** A constraint runs only once its question is answered. */
const onceAnswered = (condition, scope) =>
  assume(condition, ({ field, op }) =>
    field === scope.self.field.key && op === 'answered' ? true : undefined,
  );

/**
 * XLSForm has one constraint and one message per question, so an export also lists its checks.
 * One is taken back only while the constraint, which people may have edited, still includes it.
 */
const takeListed = (requirements, listed) => {
  let rest = requirements.map((requirement) => ({ requirement, id: JSON.stringify(requirement) }));
  const checks = listed.flatMap(({ raw, rule, message }) => {
    const remaining = [...rest];
    const isIncluded = requirementsOf(raw).every((requirement) => {
      const wanted = JSON.stringify(requirement);
      const at = remaining.findLastIndex(({ id }) => id === wanted);
      return at >= 0 && remaining.splice(at, 1);
    });
    if (isIncluded) rest = remaining;
    return isIncluded ? [{ rule, message }] : [];
  });
  return { checks, requirements: rest.map(({ requirement }) => requirement) };
};

const takeSettings = (constraint, listed, field) => {
  const { checks, requirements } = takeListed(requirementsOf(constraint), listed);
  const { exclusive, ordinary } = splitExclusive(allOf(requirements), field);
  return { checks, exclusive, ...takeBounds(requirementsOf(ordinary), field) };
};

const takeSettingsAndCodes = (constraint, { listed, listedCodes }, field) => {
  const { codes, ordinary, passesAnyway, excludeCodes } =
    field.type === 'number' ? splitCodes(constraint, field, listedCodes) : { codes: [] };
  if (codes.length > 0) {
    const ordinaryListed = listed.map((check) => ({ ...check, raw: excludeCodes(check.raw) }));
    const settings = takeSettings(ordinary, ordinaryListed, field);
    const around = settings.rest.map((requirement) => boundsAround(requirement, field));
    const bounds = Object.assign({}, ...around, settings.bounds);
    const { min = -Infinity, max = Infinity } = bounds;
    const isOutside = (code) => code < min || code > max;
    if (codes.every((code) => isOutside(code) || passesAnyway(code))) {
      return { ...settings, bounds, codes: codes.filter(isOutside) };
    }
  }
  return { ...takeSettings(constraint, listed, field), codes: [] };
};

/**
 * Turns a constraint into a field's `bounds`, special `codes`, `exclusive` options and `checks`.
 * `cause` says why some of it was lost, and `skipped` names the fields whose blanks now pass.
 */
export const readConstraint = ({ source, message, listedChecks, listedCodes }, scope) => {
  const { field } = scope.self;
  const translate = (text) => onceAnswered(toRawCondition(text, scope), scope);
  const listed = listedChecks.map((check) => ({
    raw: translate(check.constraint),
    rule: onceAnswered(toCondition(check.constraint, scope), scope),
    message: check.message,
  }));
  const { checks, rest, ...settings } = takeSettingsAndCodes(
    translate(source),
    { listed, listedCodes },
    field,
  );

  const left = requirementsOf(tidy(allOf(rest), scope.fieldOf));
  // Each comparison of two fields is a check of its own, since a check is skipped as a whole.
  const rules = [allOf(left.filter((one) => !hasOtherField(one))), ...left.filter(hasOtherField)];
  const finished = [...checks, ...rules.map((rule) => ({ rule, message }))].map((check) => {
    const { condition, cause } = closeGaps(check.rule);
    const rule = withoutSkipGuards(condition, scope) || not(answered(field.key));
    if (depthOf(rule) > MAX_CONDITION_DEPTH) return { rule: true, cause: gap('tooComplex').gap };
    return { rule, message: check.message, cause, skipped: skippedFor(condition, scope) };
  });
  return {
    ...settings,
    checks: finished
      .filter(({ rule }) => rule !== true)
      .map((check) => ({ rule: check.rule, message: check.message })),
    cause: finished.find(({ cause }) => cause)?.cause,
    skipped: [...new Set(finished.flatMap(({ skipped }) => skipped ?? []))],
  };
};
