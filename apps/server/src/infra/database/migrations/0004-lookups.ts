// An index of only the live rows stays small, so closing 200 offers at once rewrites few of its pages.
export const lookups = `
drop index "offersByProvider";
drop index "offersByBidder";
create index "offersByProvider" on "offers" ("providerId", "orderId", "id");
create index "pendingOffersByProvider" on "offers" ("providerId") where "status" = 'pending';

drop index "ordersToMatch";
create index "ordersToMatch" on "orders" ("status", "vehicleKind", "pickupLat", "pickupLng") where "status" = 'open';

drop index "profilesToMatch";
create index "profilesToMatch" on "profiles" ("online", "vehicleKind", "regionLat", "regionLng", "regionRadiusKm");

alter table "pushOutbox" add column "forBrowser" integer not null default 0;
create index "pushOutboxForBrowsers" on "pushOutbox" ("rank", "id") where "ticketId" is null and "forBrowser" = 1;
create index "pushOutboxByOrder" on "pushOutbox" ("orderId");

drop index "messagesBySender";
create index "messagesBySender" on "messages" ("senderId", "id")
`
