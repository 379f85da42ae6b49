// An index with an offer's status in it changes in 200 scattered places when an order with 200 offers closes.
export const lookups = `
drop index "offersByProvider";
drop index "offersByBidder";
create index "offersByProvider" on "offers" ("providerId", "orderId", "id");
create index "pendingOffersByProvider" on "offers" ("providerId") where "status" = 'pending';

drop index "messagesBySender";
create index "messagesBySender" on "messages" ("senderId", "id")
`
