/** A formula that cannot be read or worked out. Its `problem` is `{ code, params }`. */
export default class FormulaError extends Error {
  constructor(code, params = {}) {
    super(code);
    this.problem = { code, params };
  }
}
