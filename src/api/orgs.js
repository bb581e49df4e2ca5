import { eachChange, withChange, withRow } from './previews.js';

export const myOrgs = {
  name: 'orgs.list',
  sortsByName: true,
  follows: ['orgs'],
  kind: 'list',
  request: () => ({ url: '/orgs' }),
  preview: eachChange({
    'orgs.create': (orgs, org) => withRow(orgs, { role: 'admin', ...org }),
  }),
};

export const createOrg = {
  name: 'orgs.create',
  request: (org) => ({ method: 'POST', url: '/orgs', data: org }),
  record: ({ id }) => `org:${id}`,
  title: ({ name }) => ['portfolios.sync.org', { name }],
};

export const orgMembers = {
  name: 'orgs.members',
  sortsByName: true,
  follows: ['members'],
  kind: 'list',
  request: ({ orgId }) => ({ url: `/orgs/${orgId}/members` }),
  preview: eachChange({ 'memberships.change': withChange }),
};

export const changeMembership = {
  name: 'memberships.change',
  request: ({ id, role, status }) => ({
    method: 'PATCH',
    url: `/memberships/${id}`,
    data: { role, status },
  }),
  record: ({ id }) => `membership:${id}`,
  title: ({ email }) => ['team.sync.membership', { email }],
};

export const invitePeople = {
  name: 'orgs.invite',
  needsConnection: true,
  request: ({ orgId, invites, language }) => ({
    method: 'POST',
    url: `/orgs/${orgId}/invites`,
    data: { invites, language },
  }),
};

export const acceptInvitation = {
  name: 'invites.accept',
  needsConnection: true,
  request: ({ code }) => ({ method: 'POST', url: '/invites/accept', data: { code } }),
};
