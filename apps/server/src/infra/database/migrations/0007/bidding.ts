/** SQLite cannot drop "not null" from a column, so the column is replaced. */
const allowNull = (column: string, type: string): string => `
alter table "offers" rename column "${column}" to "replaced";
alter table "offers" add column "${column}" ${type};
update "offers" set "${column}" = "replaced";
alter table "offers" drop column "replaced"`

export const bidding = [
  allowNull('etaMin', 'integer'),
  allowNull('distanceKm', 'double precision'),
  allowNull('etaSource', 'text'),
  'alter table "questions" add column "earlierAnswer" text',
].join(';')
