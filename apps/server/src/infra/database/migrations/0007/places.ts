export const places = `
alter table "places" add column "note" text not null default '';
alter table "orders" add column "pickupDirections" text not null default '{}';
alter table "orders" add column "dropoffDirections" text not null default '{}'
`
