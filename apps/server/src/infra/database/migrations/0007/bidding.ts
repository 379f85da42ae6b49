const ETA_COLUMNS = { etaMin: 'integer', distanceKm: 'double precision', etaSource: 'text' }

/** Both spellings change only the schema, however many offers there are. The first is libSQL's own. */
export const bidding = (isSqlite: boolean): string =>
  [
    ...Object.entries(ETA_COLUMNS).map(
      ([name, type]) =>
        `alter table "offers" alter column "${name}" ${isSqlite ? `to "${name}" ${type}` : 'drop not null'}`,
    ),
    'alter table "questions" add column "earlierAnswer" text',
  ].join(';')
