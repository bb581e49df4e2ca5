/** An error keeps only its message, stack and cause on the way to another thread. */
export const keepingErrorCodes = (work) => async (task) => {
  try {
    return await work(task);
  } catch ({ message, stack, code }) {
    throw Object.assign(new Error(message, { cause: { code } }), { stack });
  }
};
