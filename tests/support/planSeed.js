import { randomUUID } from 'node:crypto';

const NARRATIVES = {
  goal: 'Fewer children fall ill from unsafe water',
  outcome: 'Households use safe water all year',
  output: 'Village wells are repaired',
  activity: 'Train pump mechanics',
};

/** A log frame with one node of each level: `{ goal, outcome, output, activity }`. */
export const seedLogframe = async ({ admin, project }) => {
  const nodes = [];
  for (const [level, narrative] of Object.entries(NARRATIVES)) {
    nodes.push({ id: randomUUID(), parentId: nodes.at(-1)?.id ?? null, level, narrative });
  }
  const saved = await admin.put(`/projects/${project.id}/logframe`, { revision: 0, nodes });
  return Object.fromEntries(saved.nodes.map((node) => [node.level, node]));
};

/** The definition of a manual, monthly indicator from 0 to 100, unless `details` says otherwise. */
export const indicatorOn = (node, details) => ({
  id: randomUUID(),
  nodeId: node.id,
  name: 'Households served',
  baseline: 0,
  target: 100,
  direction: 'increase',
  frequency: 'monthly',
  source: 'manual',
  ...details,
});

/** The details of an indicator that reads a form's field. */
export const reading = (form, aggregation, fieldKey) => ({
  source: 'form',
  formId: form.id,
  aggregation,
  fieldKey,
});

/** Adds indicators, or replaces those with the same id, and gives them as the server stored them. */
export const saveIndicators = async ({ admin, project }, ...given) => {
  const url = `/projects/${project.id}/indicators`;
  const { revision, indicators } = await admin.get(url);
  const others = indicators.filter(({ id }) => !given.some((indicator) => indicator.id === id));
  const saved = await admin.put(url, { revision, indicators: [...others, ...given] });
  return saved.indicators.slice(others.length);
};

export const addTask = ({ admin, project }, assignee, details) =>
  admin.post(`/projects/${project.id}/tasks`, {
    title: 'Inspect the wells',
    assigneeId: assignee.id,
    dueDate: project.endDate,
    ...details,
  });

export const review = (person, { id }, decision) =>
  person.post(`/submissions/${id}/review`, { decision, reason: 'Counted twice' });

/** An indicator's stored values, by the first day of their period. */
export const valuesOf = async (person, { id }) => {
  const { items } = await person.get(`/indicators/${id}/values`);
  return Object.fromEntries(items.map(({ periodStart, value }) => [periodStart, value]));
};
