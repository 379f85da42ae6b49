export const routes = 'alter table "offers" add column "noRoadFits" integer not null default 0'
