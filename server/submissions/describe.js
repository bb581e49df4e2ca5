/** A row of `submissions` as the API shows it. */
export const describeSubmission = ({ seq, capturedMs, photoUrls, answers, ...columns }) => ({
  ...columns,
  photoUrls: JSON.parse(photoUrls),
  answers: JSON.parse(answers),
});
