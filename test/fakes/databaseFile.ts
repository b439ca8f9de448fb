import { readFileSync } from 'node:fs';

import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/lib/services/types';

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Compiles synchronously, because a test that runs on fake timers does not wait for real I/O. */
function loadSqlJs() {
  sqlJs ??= initSqlJs({
    instantiateWasm(imports, onInstantiated) {
      const wasmModule = new WebAssembly.Module(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')));
      const instance = new WebAssembly.Instance(wasmModule, imports);
      onInstantiated(instance);
      return instance.exports;
    },
  });
  return sqlJs;
}

class SqlJsConnection implements SqlDatabase {
  constructor(private readonly database: Database) {}

  async execAsync(source: string) {
    this.database.exec(source);
  }

  async runAsync(source: string, parameters: SqlValue[]) {
    this.database.run(source, parameters);
  }

  async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
    const statement = this.database.prepare(source, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  /** The same statements as expo-sqlite issues. */
  async withTransactionAsync(task: () => Promise<void>) {
    try {
      await this.execAsync('BEGIN');
      await task();
      await this.execAsync('COMMIT');
    } catch (error) {
      await this.execAsync('ROLLBACK');
      throw error;
    }
  }
}

/** A real SQLite file in memory. It outlives its connections, as a file outlives a process. */
export class FakeDatabaseFile {
  private database: Database | null = null;

  constructor(private readonly initialBytes: Uint8Array = new Uint8Array()) {}

  /** Opening again is a restart: the earlier connection closes and its open transaction rolls back. */
  async openConnection(): Promise<SqlDatabase> {
    const { Database } = await loadSqlJs();
    // The savepoint gives ROLLBACK a transaction to end when none was open.
    this.database?.exec('SAVEPOINT restart; ROLLBACK');
    const bytes = this.readBytes();
    this.database?.close();
    this.database = new Database(bytes);
    return new SqlJsConnection(this.database);
  }

  /** Every page of the file, free pages included. Throws during a transaction. */
  readBytes(): Uint8Array {
    return this.database?.export() ?? Uint8Array.from(this.initialBytes);
  }

  containsText(text: string) {
    return Buffer.from(this.readBytes()).includes(text);
  }
}
