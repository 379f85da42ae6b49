export const proofs = `
alter table "proofs" add column "late" integer not null default 0;
alter table "proofs" add column "addedAt" bigint
`
