import { allChanges, eachChange } from './previews.js';
import { formVersion as publishedVersion } from './publishedForms.js';
import { afterReview, reviewSubmissions, submissionPages } from './review.js';

const shared = {
  record: ({ id }) => `submission:${id}`,
  photos: ({ localPhotos }) => localPhotos,
};

export const createSubmission = {
  ...shared,
  name: 'submissions.create',
  request: ({ id, formId, formVersion, taskId, answers, capturedAt, ...interview }) => {
    const { startedAt, openSeconds, language, entrySeen } = interview;
    const data = { id, formId, formVersion, answers, capturedAt, startedAt, openSeconds, language };
    return {
      method: 'post',
      url: '/submissions',
      data: { ...data, ...(taskId && { taskId }), ...(entrySeen && { entrySeen }) },
    };
  },
  batch: '/submissions/batch',
  dependsOn: ({ taskId }) => (taskId ? [`task:${taskId}`] : []),
  title: ({ formName, about }) => [
    about ? 'sync.submissionAbout' : 'sync.submission',
    { formName, about },
  ],
};

export const correctSubmission = {
  ...shared,
  name: 'submissions.correct',
  request: ({ id, answers }) => ({ method: 'put', url: `/submissions/${id}`, data: { answers } }),
  title: ({ formName, about }) => [
    about ? 'sync.correctionAbout' : 'sync.correction',
    { formName, about },
  ],
};

/** A record made or corrected on this device, shown before the server's copy is read. */
const asRow = (stored, { localPhotos, about, entryEffects, entrySeen, capturedAt, ...change }) => ({
  capturedAt,
  lat: null,
  lng: null,
  photoUrls: [],
  revision: 0,
  ...stored,
  ...change,
  status: change.unsent ? 'queued' : 'submitted',
  rejectReason: null,
});

/** The user's own submissions in a project, newest first. */
export const mySubmissions = {
  name: 'submissions.mine',
  kind: 'list',
  request: ({ projectId }) => ({ url: '/submissions', params: { projectId, mine: true } }),
  follows: ['submissions'],
  byRow: submissionPages.byRow,
  brings: (rows) =>
    rows.map(({ formId, formVersion }) => [publishedVersion, { formId, version: formVersion }]),
  // One pass for all changes, since thousands may be waiting.
  preview: allChanges(
    [createSubmission.name, correctSubmission.name],
    (stored, changes, { projectId }) => {
      const rows = new Map([...stored].reverse().map((row) => [row.id, row]));
      const own = changes.filter(
        ({ write, change }) =>
          [createSubmission.name, correctSubmission.name].includes(write) &&
          change.projectId === projectId,
      );
      own.forEach(({ change }) => rows.set(change.id, asRow(rows.get(change.id), change)));
      return own.length > 0 ? [...rows.values()].reverse() : stored;
    },
  ),
};

const ifSame = (stored, change, { id }) => (change.id === id ? asRow(stored, change) : stored);

export const submission = {
  name: 'submissions.one',
  request: ({ id }) => ({ url: `/submissions/${id}` }),
  follows: ['submissions'],
  rowId: ({ id }) => id,
  foundIn: [mySubmissions, submissionPages],
  preview: eachChange({
    [createSubmission.name]: ifSame,
    [correctSubmission.name]: ifSame,
    [reviewSubmissions.name]: afterReview,
  }),
};
