import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { combined, koreanDate, noticeText } from "#core";
import { isLive, isLoaded, keyOf, refreshData } from "./state.js";

/** One transaction's working copy of a family. The state that it starts from stays untouched. */
export class Draft {
  #base;
  #reader;
  #data;
  #touched = new Set();
  #stale = new Set();
  #changed = new Map();
  #pastIds = new Set();

  dropped = [];
  receipts = [];
  erased = false;
  /** How many dated rows are stored, once `loadPast` has missed one. */
  datedRows = 0;
  /** The member whose edits these are, if they are not the server's own. */
  author = null;
  /** Whether the author had seen a write. */
  knows = () => true;

  constructor(state, now, reader) {
    this.#reader = reader;
    this.baseRev = state.rev;
    this.#base = state;
    this.#data = state.data;
    this.tables = { ...state.tables };
    this.rev = state.rev;
    this.now = now;
  }

  /** The FamilyData as it stands now. Reading it after a write lists that collection again. */
  get data() {
    if (this.#stale.size > 0) this.#data = refreshData(this.#data, this.tables, this.#stale);
    this.#stale.clear();
    return this.#data;
  }

  /** The FamilyData as the transaction found it. */
  get before() {
    return this.#base.data;
  }

  /** The family as it is stored once the transaction has committed. */
  get state() {
    return { ...this.#base, rev: this.rev, tables: this.tables, data: this.data };
  }

  get changedRows() {
    return [...this.#changed.values()];
  }

  /** Loads more collections. Rows that were already added to them stay. */
  async load(collections) {
    const missing = collections.filter((name) => !isLoaded(this, name));
    if (missing.length === 0) return;
    this.#base = await this.#reader.extend(this.#base, missing);
    for (const name of missing) {
      this.tables[name] = this.#base.tables[name];
      this.#data = { ...this.#data, [name]: this.#base.data[name] };
    }
    for (const row of this.#changed.values()) {
      if (missing.includes(row.collection)) this.#place(row);
    }
  }

  isPast({ day }) {
    return day !== undefined && day < this.#base.firstDay;
  }

  get holdsPast() {
    return this.#pastIds.size > 0;
  }

  /** Loads those of a dated collection's `ids` that are of past days. Call it before any write. */
  async loadPast(collection, ids) {
    const keys = ids.map((id) => keyOf(collection, id)).filter((key) => this.isPast(key));
    if (keys.length === 0) return;
    const rows = await this.#reader.findRows(keys);
    if (rows.length < keys.length) this.datedRows = await this.#reader.countRows(collection);
    for (const { id } of keys) this.#pastIds.add(id);
    const table = new Map(this.tables[collection]);
    for (const row of rows) table.set(row.id, row);
    this.tables[collection] = table;
    this.#data = refreshData(this.#data, this.tables, [collection]);
    this.#base = { ...this.#base, tables: { ...this.tables }, data: this.#data };
  }

  /** A collection as it is stored, past days too, a page at a time. */
  listStored(collection) {
    return this.#reader.listRows(collection);
  }

  touches(collections) {
    return collections.some((name) => this.#touched.has(name));
  }

  /** The stored row, deleted or not. */
  row(collection, id) {
    return this.tables[collection].get(id);
  }

  rowBefore(collection, id) {
    return this.#base.tables[collection].get(id);
  }

  /** The live record, or undefined. */
  get(collection, id) {
    const row = this.row(collection, id);
    return isLive(row) ? row.record : undefined;
  }

  /** Stores a row under the family's next revision. */
  setRow(row) {
    const { collection, id, record, writes, weight, deletedAt } = row;
    const key = keyOf(collection, id);
    if (this.isPast(key) && !this.#pastIds.has(id)) throw new Error("Call loadPast first.");
    this.rev += 1;
    const stored = {
      collection,
      id,
      day: key.day,
      rev: this.rev,
      record,
      writes,
      weight,
      deletedAt,
    };
    this.#changed.set(`${collection}/${id}`, stored);
    this.#touched.add(collection);
    // Adding to a collection does not need it loaded.
    if (isLoaded(this, collection)) this.#place(stored);
  }

  /** The server's own write: merges `fields` into the live record, or makes it. */
  put(collection, id, fields) {
    const current = this.get(collection, id);
    const record = combined(current, fields, { id });
    if (isDeepStrictEqual(record, current)) return current;
    const writes = current && this.row(collection, id).writes;
    this.setRow({ collection, id, record, writes });
    return record;
  }

  /** Leaves only a tombstone. It keeps its owner, who alone is told of a private record's end. */
  remove(collection, id) {
    const row = this.row(collection, id);
    if (!row) return;
    const record = { id, memberId: row.record.memberId, deleted: true };
    this.setRow({ collection, id, record, deletedAt: row.deletedAt ?? this.now });
  }

  /** Forgets a row, with no word to the phones. */
  drop(collection, id) {
    this.#ownTable(collection).delete(id);
    this.#changed.delete(`${collection}/${id}`);
    this.dropped.push(keyOf(collection, id));
  }

  /** Puts a notice in a member's inbox. One with the same id is replaced. */
  notify({ id = randomUUID(), memberId, type, params, date, quiet = false }) {
    const { body } = noticeText({ type, params }, this.get("settings", memberId)?.language ?? "ko");
    const record = {
      id,
      memberId,
      type,
      params,
      body,
      date: date ?? koreanDate(this.now),
      quiet,
      createdAt: new Date(this.now).toISOString(),
      read: false,
    };
    this.setRow({ collection: "notifications", id, record });
    return record;
  }

  /** Keeps a change's result, for when the change is sent again. */
  keepReceipt(id, result) {
    this.receipts.push({ id, at: this.now, result });
    // A receipt needs a revision of its own, or two copies of one refused change could both commit.
    this.rev += 1;
  }

  /** Deletes the whole family instead of saving it. */
  erase() {
    this.erased = true;
  }

  #place(row) {
    this.#ownTable(row.collection).set(row.id, row);
    this.#stale.add(row.collection);
  }

  #ownTable(collection) {
    const table = this.tables[collection];
    if (table === this.#base.tables[collection]) this.tables[collection] = new Map(table);
    return this.tables[collection];
  }
}
