export const settling = `
alter table "orders" add column "wrongCodes" text not null default '[]';
alter table "orders" add column "removedShiftRevision" integer not null default 0
`
