const URGENCY = `(case when "status" in ('assigned', 'enRoute', 'loading', 'inTransit') then coalesce(
  "helpRequestedAt",
  10000000000000
    + case when "isBooking" = 1 then "scheduledAt" else coalesce("acceptedAt", "scheduledAt") end
    + case when "status" = 'assigned' then 1800000
        when "shiftCount" is null then 14400000
        else ("shiftCount" - 1) * 86400000 + 32400000 end
) end)`
const ORDER_NUMBER = 'substr("id", 29)'
const PHONE_END = 'substr("phone", length("phone") - 3)'
const TO_TALLY = `("tally" + case when "status" = 'open' then 1 else 0 end < 2)`

export const oversight = `
create table "auditLog" (
  "id" text primary key,
  "at" bigint not null,
  "moderatorId" text not null references "users",
  "action" text not null,
  "detail" text,
  "userId" text references "users",
  "orderId" text,
  "viewKey" text
);
create index "auditByModerator" on "auditLog" ("moderatorId", "id");
create index "auditByUser" on "auditLog" ("userId", "id") where "userId" is not null;
create index "auditByOrder" on "auditLog" ("orderId", "id") where "orderId" is not null;
create index "auditActions" on "auditLog" ("id") where "viewKey" is null;
create index "auditViews" on "auditLog" ("viewKey", "at") where "viewKey" is not null;

create index "ordersByUrgency" on "orders" (${URGENCY}, "id") where ${URGENCY} is not null;
create index "ordersByNumber" on "orders" ((${ORDER_NUMBER}));
drop index "reportsByAccused";
create index "reportsByAccused" on "reports" ("accusedId", "id");
create index "usersByPhoneEnd" on "users" ((${PHONE_END}), "id");

alter table "users" add column "searchable" integer not null default 0;
create index "usersToIndex" on "users" ("id") where "searchable" = 0;
create table "searchKeys" ("key" text not null, "userId" text not null references "users", primary key ("key", "userId"));
create index "searchKeysByUser" on "searchKeys" ("userId");

alter table "orders" add column "tally" integer not null default 0;
create index "ordersToTally" on "orders" ("id") where ${TO_TALLY};
create table "dailyOrders" (
  "kind" text not null,
  "day" integer not null,
  "posted" integer not null,
  "filled" integer not null,
  "unfilled" integer not null,
  "waits" text not null,
  primary key ("kind", "day")
);

alter table "signInEvents" add column "tallied" integer not null default 0;
create index "signInEventsToTally" on "signInEvents" ("id") where "tallied" = 0;
create table "dailyTexts" ("day" integer primary key, "sent" integer not null);

create table "unmetAreas" (
  "period" text not null,
  "cell" integer not null,
  "kind" text not null,
  "count" integer not null,
  primary key ("period", "cell", "kind")
);
create index "unmetAreasByCount" on "unmetAreas" ("period", "kind", "count", "cell");
create table "unmetExpiries" (
  "id" text primary key,
  "leavesAt" bigint not null,
  "period" text not null,
  "cell" integer not null,
  "kind" text not null
);
create index "unmetExpiriesByTime" on "unmetExpiries" ("leavesAt")
`
