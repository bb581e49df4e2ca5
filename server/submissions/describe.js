/** A row of `submissions` as the API shows it. */
export const describeSubmission = ({ seq, capturedMs, ...row }) => ({
  ...row,
  photoUrls: JSON.parse(row.photoUrls),
  answers: JSON.parse(row.answers),
});
