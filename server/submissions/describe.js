/** Parses the JSON columns of a row in place, since copying rows slows a long export. */
export const parseSubmission = (row) => {
  row.photoUrls = JSON.parse(row.photoUrls);
  row.answers = JSON.parse(row.answers);
  return row;
};

/** A row of `submissions` as the API shows it. */
export const describeSubmission = ({ seq, capturedMs, ...columns }) => parseSubmission(columns);

/** The name of the user whose id is in a column. */
export const nameOf = (eb, column) =>
  eb.selectFrom('users').select('name').whereRef('users.id', '=', column);

/** Adds the names of the form and the people to a query on submissions. */
export const withNames = (query) =>
  query.select((eb) => [
    nameOf(eb, 'submittedBy').as('submittedByName'),
    nameOf(eb, 'deliveredBy').as('deliveredByName'),
    nameOf(eb, 'reviewedBy').as('reviewedByName'),
    eb
      .selectFrom('formVersions')
      .select('name')
      .whereRef('formVersions.formId', '=', 'submissions.formId')
      .whereRef('version', '=', 'formVersion')
      .as('formName'),
  ]);
