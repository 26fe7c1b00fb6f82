export const up = (knex) =>
  knex.schema
    .createTable('epoch', (table) => {
      table.uuid('id').primary().defaultTo(knex.fn.uuid());
    })
    .raw('INSERT INTO epoch DEFAULT VALUES')
    // A deleted account keeps a row without an address, name or password, as an author of entries.
    .createTable('users', (table) => {
      table.uuid('id').primary().defaultTo(knex.fn.uuid());
      table.text('email').unique();
      table.text('displayName');
      table.text('passwordHash');
      table.integer('signUps').notNullable().defaultTo(1);
      table.timestamp('createdAt', { precision: 3 }).notNullable().defaultTo(knex.fn.now());
      table.timestamp('confirmedAt', { precision: 3 });
      table.timestamp('deletedAt', { precision: 3 });
      table.timestamp('clock', { precision: 3 }).notNullable().defaultTo(knex.fn.now());
      table.check('email = lower(email)', [], 'users_email_lower');
      table.check(
        `num_nonnulls(email, "displayName", "passwordHash") = CASE WHEN "deletedAt" IS NULL THEN 3 ELSE 0 END`,
        [],
        'users_whole_or_erased',
      );
    })
    .createTable('mailTokens', (table) => {
      table.binary('hash').primary();
      table.uuid('userId').notNullable().index().references('users.id').onDelete('CASCADE');
      table.enu('purpose', ['confirm', 'reset']).notNullable();
      table.text('passwordHash');
      table.text('displayName');
      table.timestamp('expiresAt', { precision: 3 }).notNullable();
    })
    .createTable('sessions', (table) => {
      table.uuid('id').primary().defaultTo(knex.fn.uuid());
      table.uuid('userId').notNullable().index().references('users.id').onDelete('CASCADE');
    })
    .createTable('sessionTokens', (table) => {
      table.binary('accessHash').primary();
      table.binary('refreshHash').notNullable().unique();
      table.binary('parentHash');
      table.uuid('sessionId').notNullable().index().references('sessions.id').onDelete('CASCADE');
      table.timestamp('accessExpiresAt', { precision: 3 }).notNullable();
      table.timestamp('refreshExpiresAt', { precision: 3 }).notNullable();
    })
    // The last two tables have the shapes that their libraries ask for.
    .createTable('rateLimits', (table) => {
      table.string('key').primary();
      table.integer('points').notNullable().defaultTo(0);
      table.bigint('expire');
    })
    .createTable('socket_io_attachments', (table) => {
      table.bigIncrements('id');
      table.timestamp('created_at').defaultTo(knex.fn.now());
      table.binary('payload');
    });

export const down = (knex) =>
  knex.raw('DROP TABLE ??', [
    [
      'socket_io_attachments',
      'rateLimits',
      'sessionTokens',
      'sessions',
      'mailTokens',
      'users',
      'epoch',
    ],
  ]);
