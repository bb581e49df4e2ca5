/** A row of `submissions` as the API shows it. */
export const describeSubmission = ({ seq, capturedMs, photoUrls, answers, ...columns }) => ({
  ...columns,
  photoUrls: JSON.parse(photoUrls),
  answers: JSON.parse(answers),
});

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
