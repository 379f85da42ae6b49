const [FOUR_HOURS, TWELVE_HOURS] = [4 * 3_600_000, 12 * 3_600_000]

/** A hire that is in a shift, or in its first day with no sheet, goes on sharing. Earlier endings count as seen. */
export const timeline = `
alter table "orders" add column "sharedFrom" bigint not null default 0;
alter table "orders" add column "sharedUntil" bigint;
update "orders" set "sharedUntil" = ${TWELVE_HOURS} + case
    when exists (select 1 from "shifts" where "orderId" = "orders"."id")
      then (select max("startedAt") from "shifts" where "orderId" = "orders"."id" and "shifts"."endedAt" is null)
    when "isBooking" = 1 then "scheduledAt"
    else "acceptedAt" end
  where "shiftCount" is not null and "status" in ('enRoute', 'loading', 'inTransit');
alter table "orders" add column "roamsUntil" bigint not null default 0;
update "orders" set "roamsUntil" = "sharedUntil" - ${FOUR_HOURS}
  where "sharedUntil" is not null and ("status" = 'enRoute' or "dropoffAddress" is not null);
create index "ordersToStopSharing" on "orders" ("sharedUntil") where "sharedUntil" is not null;

alter table "orders" add column "clientUnseen" integer not null default 0;
alter table "orders" add column "providerUnseen" integer not null default 0;
create index "ordersUnseenByClient" on "orders" ("clientId", "clientUnseen") where "clientUnseen" = 1;
create index "ordersUnseenByProvider" on "orders" ("providerId", "providerUnseen") where "providerUnseen" = 1;
drop index "ordersByClientStatus";
create index "ordersByClientStatus" on "orders" ("clientId", "status", "endedAt");

create index "ordersByClientDate" on "orders" ("clientId", "scheduledAt", "id");
create index "ordersByProviderDate" on "orders" ("providerId", "scheduledAt", "id")
`
