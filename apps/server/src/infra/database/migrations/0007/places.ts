export const places = `
alter table "places" add column "note" text not null default ''
`
