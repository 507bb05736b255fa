import {createIndex, createTable} from '../platform/database/migrate';
import type {Db} from '../platform/database/tables';

export async function up(db: Db): Promise<void> {
  await createTable(db, 'payments', {
    id: 'text primary key',
    userId: 'text references users on delete set null',
    venueId: 'text not null references venues',
    providerId: 'text unique',
    kind: 'text not null',
    refId: 'text not null',
    amountCents: 'integer not null',
    refundedCents: 'integer not null check ("refundedCents" <= "amountCents")',
    refundReason: 'text',
    currency: 'text not null',
    status: 'text not null',
    test: 'integer not null',
    createdAt: 'bigint not null',
    expiresAt: 'bigint not null',
    capturedAt: 'bigint',
  });
  await createIndex(db, 'payments', ['refId']);
  await createIndex(db, 'payments', ['venueId', 'capturedAt']);
  await createIndex(db, 'payments', ['status', 'expiresAt']);
  await createTable(db, 'refunds', {
    id: 'text primary key',
    paymentId: 'text not null references payments',
    amountCents: 'integer not null',
    reason: 'text not null',
    createdAt: 'bigint not null',
    sendAt: 'bigint',
  });
  await createIndex(db, 'refunds', ['sendAt']);
}
