const LEFT_OUT = {
  seq: undefined,
  capturedMs: undefined,
  photoUrls: undefined,
  answers: undefined,
};

/** A row of `submissions` as the API's JSON. Its answers are JSON already, and go in unread. */
export const submissionJson = (row) => {
  const others = JSON.stringify({ ...row, ...LEFT_OUT }).slice(0, -1);
  return `${others},"photoUrls":${row.photoUrls},"answers":${row.answers}}`;
};
