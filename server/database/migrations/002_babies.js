export const up = (knex) =>
  knex.schema
    // An erased baby keeps a row without details, so that its phones can still be told.
    .createTable('babies', (table) => {
      table.uuid('id').primary();
      table.string('name', 30);
      table.date('birthDate');
      table.enu('sex', ['female', 'male', 'unspecified']);
      table.decimal('birthWeightKg', 5, 3).checkBetween([0.3, 10]);
      table.decimal('birthLengthCm', 4, 2).checkBetween([20, 70]);
      table.date('dueDate');
      table.jsonb('fieldStamps').notNullable();
      table.uuid('updatedBy').notNullable().references('users.id');
      table.timestamp('createdAt', { precision: 3 }).notNullable();
      table.timestamp('updatedAt', { precision: 3 }).notNullable();
      table.timestamp('deletedAt', { precision: 3 });
      table.timestamp('restoredAt', { precision: 3 });
      table.timestamp('clock', { precision: 3 }).notNullable().defaultTo(knex.fn.now());
      table.check(
        '"deletedAt" IS NOT NULL OR num_nulls(name, "birthDate", sex) = 0',
        [],
        'babies_whole',
      );
    })
    .createTable('memberships', (table) => {
      table.uuid('babyId').references('babies.id');
      table.uuid('userId').index().references('users.id');
      table.enu('role', ['owner', 'partner']).notNullable();
      table.timestamp('joinedAt', { precision: 3 }).notNullable();
      table.timestamp('leftAt', { precision: 3 });
      table
        .enu('awaits', ['owner', 'partner'])
        .comment('Whose phone must confirm it after a restore');
      table.primary(['babyId', 'userId']);
      table.unique(['babyId', 'role'], { predicate: knex.whereNull('leftAt') });
    })
    .createTable('invites', (table) => {
      table.binary('codeHash').primary();
      table.uuid('babyId').notNullable().unique().references('babies.id');
      table.uuid('createdBy').notNullable().references('users.id');
      table.uuid('usedBy').references('users.id');
      table.timestamp('expiresAt', { precision: 3 }).notNullable();
    });

export const down = (knex) => knex.raw('DROP TABLE invites, memberships, babies');
