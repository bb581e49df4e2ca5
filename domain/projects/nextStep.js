/** The way from a new project to its first figures. */
export const FIRST_STEPS = ['plan', 'form', 'team', 'collect', 'report'];

/**
 * Which first steps a project has `done`, and its `next` one, which is undefined once it has data.
 * A step that was passed over is not asked for again: a survey needs no log frame.
 */
export const firstStepsOf = ({ indicators, forms, members, counts }) => {
  const done = {
    plan: indicators.length > 0,
    form: forms.some(({ publishedVersion }) => publishedVersion),
    team: members.some(({ role }) => role === 'field' || role === 'officer'),
    collect: counts.some(({ submitted, approved, rejected }) => submitted || approved || rejected),
    report:
      counts.some(({ approved }) => approved) ||
      indicators.some(
        ({ source, progress }) => source === 'manual' && Number.isFinite(progress?.actual),
      ),
  };
  if (done.report) return { done };
  if (done.collect) return { done, next: 'report' };
  if (done.form) return { done, next: done.team ? 'collect' : 'team' };
  return { done, next: done.plan || forms.length > 0 ? 'form' : 'plan' };
};
