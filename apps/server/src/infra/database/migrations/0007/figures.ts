// "posted" kept an edited order under its first kind. It is now the sum of the outcomes and the open orders.
// Each band of "waits" becomes eight, and its count goes to the one that stands for the same time.
export const figures = `
alter table "dailyOrders" drop column "posted";
update "dailyOrders" set "waits" = replace("waits", ',', ',0,0,0,0,0,0,0,');

drop index "ordersToTally";
alter table "orders" rename column "tally" to "tallied";
update "orders" set "tallied" = "tallied" - 1 where "tallied" > 0;
create index "ordersToTally" on "orders" ("createdAt", "status", "vehicleKind", "timeZone") where "tallied" = 0
`
