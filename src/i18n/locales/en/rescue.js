export default {
  title: 'Deliver unsent work',
  about:
    'A device that cannot send can save its work to a file: tap the cloud, then “Save unsent work to a file”. Choose that file here. The submissions keep their author, and are not counted twice if the device sends them later.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  notARescueFile: 'This is not a file of unsent work from Fieldframe, or it was cut short.',
  saved: 'Saved %{time}',
  empty: 'This file holds no submissions.',
  leftOut: {
    one: '1 draft or other change is not read, and stays on the device.',
    other: '%{count} drafts or other changes are not read, and stay on the device.',
  },
  deliver: { one: 'Deliver 1 submission', other: 'Deliver %{count} submissions' },
  progress: 'Submissions delivered',
  done: '%{done} of %{total} on the server',
  outcome: {
    delivered: 'Delivered',
    repeated: 'Already on the server',
    refused: 'Not accepted',
  },
  photoMissing: 'A photo of this submission is not in the file.',
  deliveredBy: 'Delivered from a file by %{name}',
  withoutPhoto: 'Deliver without it',
};
