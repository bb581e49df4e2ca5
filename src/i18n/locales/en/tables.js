export default {
  eachLine: 'One line for each',
  record: 'Submission',
  row: 'Row of “%{title}”',
};
