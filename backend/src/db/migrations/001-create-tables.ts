import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('exchange_states')
    .addColumn('exchange', 'text', column => column.primaryKey())
    .addColumn('known_assets', sql`text[]`, column => column.notNull().defaultTo('{}'))
    .addColumn('checked_at', 'timestamptz')
    .addColumn('retry_at', 'timestamptz')
    .execute();

  await db.schema
    .createTable('listings')
    .addColumn('exchange', 'text', column => column.notNull())
    .addColumn('base', 'text', column => column.notNull())
    .addColumn('symbol', 'text', column => column.notNull())
    .addColumn('quote', 'text', column => column.notNull())
    .addColumn('price_decimals', 'integer', column => column.notNull())
    .addColumn('listed_at', 'timestamptz', column => column.notNull())
    .addPrimaryKeyConstraint('listings_pkey', ['exchange', 'base'])
    .execute();
  await db.schema.createIndex('listings_listed_at').on('listings').column('listed_at').execute();

  await db.schema
    .createTable('devices')
    .addColumn('id', 'bigint', column => column.generatedAlwaysAsIdentity().primaryKey())
    .addColumn('token', 'text', column => column.notNull().unique())
    .addColumn('exchanges', sql`text[]`, column => column.notNull())
    .execute();

  await db.schema
    .createTable('news_feeds')
    .addColumn('url', 'text', column => column.primaryKey())
    .addColumn('articles', 'json', column => column.notNull())
    .addColumn('fetched_at', 'timestamptz', column => column.notNull())
    .execute();

  await db.schema
    .createTable('responses')
    .addColumn('key', 'text', column => column.primaryKey())
    .addColumn('body', 'bytea', column => column.notNull())
    .addColumn('etag', 'text', column => column.notNull())
    .addColumn('updated_at', 'timestamptz', column => column.notNull())
    .execute();
}
