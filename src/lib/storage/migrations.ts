import type { SqlDatabase } from '@/lib/services/types';

/** Entry `n` takes the schema from version `n` to `n + 1`. Append only: released entries never change. */
const MIGRATIONS = [
  `
  -- The large columns come last, so that reading a summary stops before them.
  CREATE TABLE receipts (
    id TEXT PRIMARY KEY,
    merchantRaw TEXT NOT NULL,
    purchaseDate TEXT,
    totalCents INTEGER CHECK (totalCents >= 0),
    currency TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('open', 'returned', 'kept')),
    deadline TEXT NOT NULL,
    computedDeadline TEXT AS (deadline ->> '$.date'),
    summary TEXT AS (
      json_object(
        'id', id, 'merchant', merchantRaw, 'purchaseDate', purchaseDate, 'totalCents', totalCents,
        'currency', currency, 'status', status, 'deadline', json(deadline)
      )
    ) STORED,
    manualDeadline TEXT,
    deadlineMode TEXT AS (
      CASE
        WHEN manualDeadline IS NOT NULL THEN 'manual'
        WHEN deadline ->> '$.kind' = 'unknown' THEN 'unknown'
        ELSE 'policy'
      END
    ),
    closedOn TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    policyId TEXT,
    membershipId TEXT,
    isDeliveredLater INTEGER NOT NULL,
    deliveryDate TEXT,
    cardLast4 TEXT CHECK (length(cardLast4) = 4),
    categoryChoice TEXT NOT NULL,
    category TEXT NOT NULL,
    photoFileNames TEXT NOT NULL,
    printedReturn TEXT,
    policySnapshot TEXT,
    reasoning TEXT NOT NULL,
    ocrText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX receiptsByDeadline ON receipts (computedDeadline);

  CREATE TABLE lineItems (
    receiptId TEXT NOT NULL REFERENCES receipts (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    priceCents INTEGER CHECK (priceCents >= 0),
    status TEXT NOT NULL CHECK (status IN ('open', 'returned', 'kept')),
    deadline TEXT NOT NULL,
    computedDeadline TEXT AS (deadline ->> '$.date'),
    summary TEXT AS (
      json_object('name', name, 'priceCents', priceCents, 'status', status, 'deadline', json(deadline))
    ) STORED,
    closedOn TEXT,
    department TEXT,
    isFinalSale INTEGER NOT NULL,
    categoryChoice TEXT NOT NULL,
    category TEXT NOT NULL,
    printedReturn TEXT,
    reasoning TEXT NOT NULL,
    PRIMARY KEY (receiptId, position)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX lineItemsByDeadline ON lineItems (computedDeadline);

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    receiptId TEXT REFERENCES receipts (id) ON DELETE CASCADE,
    offsetDays INTEGER NOT NULL,
    fireAt INTEGER NOT NULL,
    message TEXT NOT NULL,
    osNotificationId TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('scheduled', 'fired', 'cancelled'))
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE storePreferences (
    storeKey TEXT PRIMARY KEY,
    storeName TEXT NOT NULL,
    membershipId TEXT,
    windowDays INTEGER
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID;
  `,
];

/** The database was written by a later release. It is left untouched. */
export class DatabaseVersionError extends Error {
  override readonly name = 'DatabaseVersionError';
}

export async function migrateDatabase(sql: SqlDatabase): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new DatabaseVersionError(`user_version ${version} exceeds the supported ${MIGRATIONS.length}`);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await sql.withTransactionAsync(() => sql.execAsync(`${migration} PRAGMA user_version = ${index + 1};`));
  }
}
