import FormulaError from '../formulas/FormulaError.js';

const [FRESH, DOUBTFUL, STALE, RUNNING] = [0, 1, 2, 3];

const TOO_DEEP = new FormulaError('formulaTooCostly');

/**
 * One value in the dependency graph, like a cell of a spreadsheet. It is either set from outside,
 * or worked out by `compute(owner)` when it is first read. While a form is being filled, a cell
 * notes the cells that it reads. A change marks the readers stale, and theirs doubtful; a doubtful
 * cell is worked out again only if something that it read has really changed.
 */
export default class Cell {
  /** @param {object} graph What the cells of one interview share: `{ isLive, running }`. */
  constructor(graph, compute, owner) {
    this.graph = graph;
    this.compute = compute;
    this.owner = owner;
    this.state = compute ? STALE : FRESH;
    this.value = undefined;
    /** The problem of a formula that could not be worked out, which leaves no value. */
    this.failure = undefined;
    this.sources = undefined;
    this.readers = undefined;
    /** For a cell that must not wait to be read: the list that it joins when it is marked. */
    this.queue = undefined;
  }

  get isRunning() {
    return this.graph.running === this;
  }

  /** In a loop, which only a half-built form has, a cell reads itself as undefined. */
  get() {
    if (this.state === RUNNING) return undefined;
    if (this.state !== FRESH) this.refresh();
    const { isLive, running } = this.graph;
    if (isLive && running && !this.readers?.has(running)) {
      this.readers ??= new Set();
      this.readers.add(running);
      running.sources.push(this);
    }
    return this.value;
  }

  set(value) {
    if (Object.is(value, this.value)) return;
    this.value = value;
    this.markReaders();
  }

  markReaders() {
    const marked = [];
    const mark = (reader, state) => {
      if (reader.state === FRESH) marked.push(reader);
      if (reader.state < state) reader.state = state;
    };
    this.readers?.forEach((reader) => mark(reader, STALE));
    for (const cell of marked) {
      cell.queue?.push(cell);
      cell.readers?.forEach((reader) => mark(reader, DOUBTFUL));
    }
  }

  refresh() {
    if (this.state === DOUBTFUL && !this.isChecking) {
      this.isChecking = true;
      try {
        this.sources.some((source) => source.refresh() || this.state !== DOUBTFUL);
      } finally {
        this.isChecking = false;
      }
      if (this.state === DOUBTFUL) this.state = FRESH;
    }
    if (this.state === STALE) this.run();
  }

  run() {
    const { graph, value, failure } = this;
    const outer = graph.running;
    if (graph.isLive) this.forgetSources();
    graph.running = this;
    this.state = RUNNING;
    try {
      this.value = this.compute(this.owner);
      this.failure = undefined;
    } catch (error) {
      if (!(error instanceof FormulaError || error instanceof RangeError)) throw error;
      this.value = undefined;
      this.failure = error.problem ?? TOO_DEEP.problem;
    } finally {
      graph.running = outer;
      this.state = FRESH;
    }
    const hasChanged = !Object.is(value, this.value) || failure !== this.failure;
    if (hasChanged && this.readers) this.markReaders();
  }

  forgetSources() {
    this.sources?.forEach((source) => source.readers.delete(this));
    this.sources = [];
  }
}
