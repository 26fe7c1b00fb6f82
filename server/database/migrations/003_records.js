// prettier-ignore
const ENTRY_TYPES = [
  'nursing', 'formula', 'pumpedMilk', 'babyFood', 'snack', 'poop', 'pee', 'sleep', 'temperature',
  'height', 'weight', 'bath', 'walk', 'cough', 'rash', 'vomit', 'injury', 'medicine', 'hospital',
  'other', 'head', 'pumping',
];

const addTracking = (table) => {
  table.uuid('id').primary();
  table.uuid('importId');
  table.boolean('deleted').notNullable();
  table.jsonb('fieldStamps').notNullable();
  table.uuid('createdBy').notNullable().references('users.id');
  table.uuid('updatedBy').notNullable().references('users.id');
  table.timestamp('updatedAt', { precision: 3 }).notNullable();
  table.timestamp('syncedAt', { precision: 3 }).notNullable();
  table.index(['babyId', 'syncedAt']);
};

const entries = (table) => {
  addTracking(table);
  table.uuid('babyId').notNullable().references('babies.id');
  table.enu('type', ENTRY_TYPES).notNullable();
  table.timestamp('startAt', { precision: 3 }).notNullable();
  table.timestamp('endAt', { precision: 3 });
  table.string('note', 2000);
  table.decimal('amountMl', 4, 1).checkBetween([1, 400]);
  table.decimal('tempC', 4, 2).checkBetween([34, 43]);
  table.decimal('heightCm', 5, 2).checkBetween([30, 130]);
  table.decimal('weightKg', 5, 3).checkBetween([1, 40]);
  table.decimal('headCm', 4, 2).checkBetween([15, 65]);
  table.integer('sideLeftSec').checkBetween([0, 86400]);
  table.integer('sideRightSec').checkBetween([0, 86400]);
  table.enu('lastSide', ['left', 'right']);
  table.string('medicineName', 100);
  table.decimal('doseAmount', 9, 3).checkPositive();
  table.integer('minGapMin').checkPositive();
  for (const name of ['medicineCode', 'doseUnit', 'stoolColour', 'stoolTexture', 'stoolAmount']) {
    table.string(name, 20);
  }
  table.check(`"endAt" BETWEEN "startAt" AND "startAt" + interval '24 hours'`, [], 'entries_span');
};

const diaryDays = (table) => {
  addTracking(table);
  table.uuid('babyId').notNullable().references('babies.id');
  table.date('date').notNullable();
  table.string('text', 2000).notNullable();
  table.specificType('photoIds', 'uuid[]').notNullable();
  table.specificType('replaces', 'uuid[]').notNullable();
  table.jsonb('otherVersions').notNullable();
  table.unique(['babyId', 'date']);
  table.check('cardinality("photoIds") <= 4', [], 'diary_photo_count');
};

const notebookRecords = (table) => {
  addTracking(table);
  table.uuid('babyId').references('babies.id');
  table.uuid('ownerId').references('users.id');
  table.string('sort', 30).notNullable();
  table.date('date');
  table.timestamp('at', { precision: 3 });
  const texts = {
    time: 5,
    title: 100,
    place: 100,
    product: 100,
    lot: 40,
    ref: 60,
    reaction: 500,
    note: 2000,
    questions: 2000,
  };
  for (const [name, length] of Object.entries(texts)) table.string(name, length);
  for (const name of ['week', 'systolic', 'diastolic', 'remindMin']) table.integer(name);
  table.decimal('weightKg', 6, 3);
  table.decimal('headCm', 4, 2);
  table.index(['ownerId', 'syncedAt']);
  table.check('num_nonnulls("babyId", "ownerId") = 1', [], 'notebook_one_home');
};

const photos = (table) => {
  table.uuid('id').primary();
  table.uuid('babyId').notNullable().index().references('babies.id');
  table.binary('full').notNullable();
  table.binary('thumb').notNullable();
  table.timestamp('unusedSince', { precision: 3 });
};

const TABLES = { entries, diaryDays, notebookRecords, photos };

export const up = async (knex) => {
  for (const [name, build] of Object.entries(TABLES)) await knex.schema.createTable(name, build);
};

export const down = (knex) => knex.raw('DROP TABLE ??', [Object.keys(TABLES)]);
