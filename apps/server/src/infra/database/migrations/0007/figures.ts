// Only an order that had both steps counted, its posting and its outcome, is in the totals.
const UPDATE_TALLIED = 'update "orders" set "tallied" = "tallied" / 2'
/** In PostgreSQL, an update would add every order to every index again, and double the table. */
const REWRITE_TALLIED = 'alter table "orders" alter column "tallied" type integer using "tallied" / 2'

// "posted" kept an edited order under its first kind. It is now the sum of the outcomes and the open orders.
// Each band of "waits" becomes eight, and its count goes to the one that stands for the same time.
export const figures = (isSqlite: boolean): string => `
alter table "dailyOrders" drop column "posted";
update "dailyOrders" set "waits" = replace("waits", ',', ',0,0,0,0,0,0,0,');

drop index "ordersToTally";
alter table "orders" rename column "tally" to "tallied";
${isSqlite ? UPDATE_TALLIED : REWRITE_TALLIED};
create index "ordersToTally" on "orders" ("createdAt", "status", "vehicleKind", "timeZone") where "tallied" = 0
`
