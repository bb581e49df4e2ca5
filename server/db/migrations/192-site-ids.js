import { randomUUID } from 'node:crypto';

// A site is now changed by its id, so each needs one of its own.
export const up = async (db) => {
  const projects = await db.selectFrom('projects').select(['id', 'sites']).execute();
  for (const { id, sites } of projects.filter((project) => project.sites !== '[]')) {
    const taken = new Set();
    const named = JSON.parse(sites).map((site) => {
      const siteId = site.id && !taken.has(site.id) ? site.id : randomUUID();
      taken.add(siteId);
      return { ...site, id: siteId };
    });
    await db
      .updateTable('projects')
      .set({ sites: JSON.stringify(named) })
      .where('id', '=', id)
      .execute();
  }
};
