import { deviceTimestamp } from '../answers/deviceTime.js';
import { listNamed } from '../forms/lists.js';
import { membersOf, outlineOf } from '../forms/outline.js';
import { offsetOf } from '../formulas/dates.js';
import FormulaError from '../formulas/FormulaError.js';
import { textNode } from '../formulas/values.js';
import { MAX_FORMULA_STEPS, MAX_RECORD_QUESTIONS } from '../limits.js';
import Cell from './Cell.js';
import Row from './Row.js';
import { formulaRule, rulesOf } from './rules.js';

const TOO_COSTLY = new FormulaError('formulaTooCostly');

/** Identifiers of the phone, and anything else that XLSForm calls metadata, read as blank. */
const METADATA = new Map([
  ['start', (interview) => interview.startedAt()],
  ['end', (interview) => interview.capturedAt.get() ?? interview.now()],
  ['today', (interview) => interview.today()],
  ['username', (interview) => interview.record.username],
]);

/**
 * One record of a form, with all that its formulas can read. `mode` says how far to trust it:
 * "filling" follows each change, "checking" works everything out again once, and "stored" takes
 * the answers as they are.
 */
export default class Interview {
  constructor(form, { mode, answers, record = {}, lastSaved, isOutdated = () => false, onRow }) {
    this.form = form;
    this.outline = outlineOf(form);
    this.rulesOf = rulesOf(form);
    this.record = record;
    this.lastSaved = lastSaved;
    this.isOutdated = isOutdated;
    this.onRow = onRow;
    this.isLive = mode === 'filling';
    this.isStored = mode === 'stored';
    this.graph = { isLive: this.isLive, running: undefined };
    this.steps = 0;
    this.questions = 0;
    this.language = this.source(record.language);
    this.capturedAt = this.source();
    this.date = this.source();
    this.zone = this.source();
    this.setClock(record.capturedAt);
    this.root = new Row(this, this.outline.root, answers, undefined, 0);
  }

  /** The first step of an absolute path is the form, whatever the workbook called it. */
  get document() {
    return { ...textNode(''), childNodes: () => this.root.alone };
  }

  cell(compute, owner) {
    return new Cell(this.graph, compute, owner);
  }

  source(value) {
    const cell = new Cell(this.graph);
    cell.value = value;
    return cell;
  }

  /** Until a record is submitted, it follows the device's clock. */
  setClock(capturedAt) {
    const timestamp = capturedAt ?? deviceTimestamp();
    this.capturedAt.set(capturedAt);
    this.date.set(timestamp.slice(0, 10));
    this.zone.set(offsetOf(timestamp));
  }

  today() {
    return this.date.get();
  }

  offset() {
    return this.zone.get();
  }

  startedAt() {
    return this.record.startedAt ?? this.now();
  }

  now() {
    return this.capturedAt.value ?? deviceTimestamp();
  }

  /** Whether the device's outcome stands in for a rule that cannot be run again here. */
  trusts(rule) {
    return rule.needsDevice && !this.isLive;
  }

  /** Counts work, so that no formula can hold up a phone or the server. */
  spend(steps) {
    this.steps += steps;
    if (this.steps > MAX_FORMULA_STEPS) throw TOO_COSTLY;
  }

  /** Each action of the user has the whole limit to itself. */
  renewSteps() {
    if (!this.graph.running) this.steps = 0;
  }

  /** On the server a register has no rows, so a record may bring those that it chose. */
  list(name) {
    const list = listNamed(this.form, name.replace(/\.csv$/i, '')) ?? listNamed(this.form, name);
    return this.record.registers?.get(list?.register) ?? list;
  }

  contextAt(node) {
    return { record: this, origin: node, node, row: node.row, position: 1, size: 1 };
  }

  run(formula, context) {
    return formulaRule(this.form, formula)?.run(context) ?? '';
  }

  openRow(repeat, index) {
    this.questions += membersOf(repeat.node).length;
    if (this.questions > MAX_RECORD_QUESTIONS) throw new FormulaError('recordTooLarge');
    const row = new Row(this, repeat.node, repeat.given[index], repeat, index);
    this.onRow?.(row);
    return row;
  }

  /** Of a repeat, the one row that the formula stands in or is testing; failing that, all. */
  rowsInReach(repeat, context) {
    if (!repeat) return this.root.alone;
    const own =
      context.row.rowOf(repeat) ??
      context.node.row?.rowOf(repeat) ??
      context.origin.row.rowOf(repeat);
    return own ? own.alone : this.nodesFor(repeat, context);
  }

  nodesFor(node, context) {
    const rows = this.rowsInReach(node.repeat, context);
    if (rows.length === 1) return rows[0].slotOf(node).nodes();
    this.spend(rows.length);
    return node.isRepeat
      ? rows.flatMap((row) => row.slotOf(node).rows())
      : rows.map((row) => row.slotOf(node));
  }

  /** What a reference to a key gives. */
  nodesOf(key, context) {
    const node = this.outline.nodeOf(key);
    return node ? this.nodesFor(node, context) : this.metadataNodes(key);
  }

  metadataNodes(key) {
    if (key === 'meta')
      return [{ ...textNode(key), childNodes: (name) => this.metadataNodes(name) }];
    if (key === 'instanceID') return [textNode(key, this.record.id && `uuid:${this.record.id}`)];
    const entry = this.form.metadata?.find((one) => one.key === key);
    return entry ? [textNode(key, METADATA.get(entry.source)?.(this) ?? '', this.root)] : [];
  }

  lastSavedNodes(key) {
    this.previous ??= new Interview(this.form, { mode: 'stored', answers: this.lastSaved });
    return this.previous.nodesOf(key, this.previous.root.context);
  }

  /** The row or slot at a path, if there is one. */
  at(path) {
    return path.reduce((holder, step) => {
      if (typeof step === 'number') return holder?.rows?.()[step];
      const node = this.outline.nodeOf(step);
      const isThere =
        node && holder instanceof Row && (node.repeat ?? this.outline.root) === holder.node;
      return isThere ? holder.slotOf(node) : undefined;
    }, this.root);
  }
}
