import { randomUUID } from 'node:crypto';
import { addTask } from '../support/planSeed.js';
import { publishForm, signUp } from '../support/serverSeed.js';

const FORM = {
  name: 'Well visit',
  sections: [{ key: 'wells', title: 'Wells', repeat: { max: 2 } }],
  fields: [
    { key: 'village', label: 'Village', type: 'text', required: true },
    { key: 'households', label: 'Households', type: 'number', min: 0, max: 100 },
    { key: 'photos', label: 'Photos', type: 'photo', max: 2 },
    { key: 'depth', label: 'Depth', type: 'number', section: 'wells' },
    { key: 'pump', label: 'The pump', type: 'photo', max: 1, section: 'wells' },
  ],
};

/** An organisation of its own, so that a schedule hears nothing of those that run beside it. */
export const seedTeam = async (server, admin) => {
  const org = await admin.post('/orgs', { name: 'Wells' });
  const portfolio = await admin.post('/portfolios', { orgId: org.id, name: 'Water' });
  const invites = [1, 2].map(() => ({ email: `${randomUUID()}@example.org`, role: 'manager' }));
  const { items } = await admin.post(`/orgs/${org.id}/invites`, { invites });
  const pair = await Promise.all(
    items.map(({ email, code }) => signUp(server, { email, inviteCode: code })),
  );
  const project = await admin.post('/projects', {
    ...{ portfolioId: portfolio.id, name: 'Wells', startDate: '2020-01-01', endDate: '2060-01-01' },
    memberIds: pair.map(({ id }) => id),
  });
  const withDocument = async (person) => ({
    ...person,
    document: await person.post('/forms', { projectId: project.id, name: 'Draft', fields: [] }),
  });
  const [form, task, ...users] = await Promise.all([
    publishForm({ admin, project }, FORM),
    addTask({ admin, project }, pair[0]),
    ...pair.map(withDocument),
  ]);
  return { project, form, task, users };
};

/** An admin at a desk with a good link, who changes things while the device is in the field. */
export const createOffice = async (server, admin, dice) => {
  const { project, form, task, users } = await seedTeam(server, admin);
  const office = { server, admin, project, form, task, users, removed: new Set(), latest: form };
  let edits = 0;

  const toggleAccess = ({ id }) => {
    const isBack = office.removed.delete(id);
    if (!isBack) office.removed.add(id);
    return admin.patch(`/projects/${project.id}`, {
      [isBack ? 'addMemberIds' : 'removeMemberIds']: [id],
    });
  };

  return Object.assign(office, {
    toggleAccess,
    restoreAccess: () => Promise.all([...office.removed].map((id) => toggleAccess({ id }))),
    readTask: async () => (await admin.get(`/projects/${project.id}/tasks`)).items[0],

    publishVersion: async () => {
      const { version, revision } = office.latest;
      await admin.put(`/forms/${form.id}/draft`, { ...FORM, name: `After ${version}`, revision });
      office.latest = await admin.post(`/forms/${form.id}/publish`);
    },

    review: (id) =>
      admin.post(`/submissions/${id}/review`, {
        decision: dice.pick(['approve', 'reject']),
        reason: 'Counted twice',
      }),

    editTask: async () => {
      edits += 1;
      const edit = dice.pick([{ title: `Office ${edits}` }, { dueDate: `${2030 + edits}-01-01` }]);
      office.task = await admin.patch(`/tasks/${task.id}`, edit);
    },
  });
};
