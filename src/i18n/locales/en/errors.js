export default {
  forbidden: "You don't have access to this project",
  serverDown: 'The server could not do this just now. Try again in a moment.',
  unexpected: 'Something went wrong. Try again.',
};
