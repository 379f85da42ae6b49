// An index of only the live rows stays small, so closing 200 offers at once rewrites few of its pages.
export const lookups = `
drop index "offersByProvider";
drop index "offersByBidder";
create index "offersByProvider" on "offers" ("providerId", "orderId", "id");
create index "pendingOffersByProvider" on "offers" ("providerId") where "status" = 'pending';

drop index "ordersToMatch";
create index "ordersToMatch" on "orders" ("status", "vehicleKind", "pickupLat", "pickupLng") where "status" = 'open';

create index "pushOutboxByOrder" on "pushOutbox" ("orderId");

drop index "messagesBySender";
create index "messagesBySender" on "messages" ("senderId", "id")
`
