export const agreements = `
alter table "users" add column "clientStarSum" integer not null default 0;
alter table "users" add column "clientRatingCount" integer not null default 0;

alter table "profiles" add column "limits" text not null default '{}';
alter table "profiles" add column "priceAnswers" integer not null default 0;
alter table "profiles" add column "priceKept" integer not null default 0;
create index "profilesToQuote" on "profiles" ("status", "vehicleKind", "regionLat", "regionLng");

alter table "orders" add column "details" text not null default '{}';
alter table "orders" add column "stops" text not null default '[]';
alter table "orders" add column "includes" text not null default '[]';
alter table "orders" add column "hourlyRate" integer;
alter table "orders" add column "overtimeMinutes" integer not null default 0;
alter table "orders" add column "arrivedAt" bigint;
alter table "orders" add column "handoverCode" text;
alter table "orders" add column "codeTries" integer not null default 0;
alter table "orders" add column "shareToken" text;
alter table "orders" add column "priceArea" text;
alter table "orders" add column "clientStars" integer check ("clientStars" between 1 and 5);
alter table "orders" add column "clientRatedAt" bigint;
create unique index "ordersByShareToken" on "orders" ("shareToken") where "shareToken" is not null;
create index "ordersByPriceArea" on "orders" ("priceArea", "endedAt") where "priceArea" is not null;

alter table "offers" add column "includes" text not null default '[]';
alter table "offers" add column "hourlyRate" integer;
alter table "offers" add column "isCounterPrice" integer not null default 0;
alter table "offers" add column "counterPrice" integer;
alter table "offers" add column "counterDeclined" integer not null default 0;
alter table "offers" add column "counterCount" integer not null default 0;
create index "offersByBidder" on "offers" ("orderId", "providerId", "status");

alter table "reviews" add column "paidAsAgreed" integer;
drop index "reviewsByProvider";
create index "reviewsToCount" on "reviews" ("providerId", "hidden", "stars", "paidAsAgreed");
create index "reviewsToShow" on "reviews" ("providerId", "id");

create table "questions" (
  "id" text primary key,
  "orderId" text not null references "orders" on delete cascade,
  "providerId" text not null references "users",
  "text" text not null,
  "answer" text,
  "askedAt" bigint not null,
  "answeredAt" bigint
);
create index "questionsByOrder" on "questions" ("orderId", "id");
create index "questionsByProvider" on "questions" ("providerId");

create table "amendments" (
  "id" text primary key,
  "orderId" text not null references "orders" on delete cascade,
  "proposedBy" text not null,
  "price" integer,
  "scheduledAt" bigint,
  "previousPrice" integer not null,
  "previousScheduledAt" bigint not null,
  "reason" text not null,
  "status" text not null,
  "createdAt" bigint not null,
  "decidedAt" bigint
);
create index "amendmentsByOrder" on "amendments" ("orderId", "id");
create unique index "onePendingAmendment" on "amendments" ("orderId") where "status" = 'pending';

create table "shifts" (
  "orderId" text not null references "orders" on delete cascade,
  "day" integer not null,
  "revision" integer not null,
  "status" text not null,
  "startedAt" bigint not null,
  "breaks" text not null,
  "endedAt" bigint,
  "disputeReason" text,
  primary key ("orderId", "day")
);

create table "proofs" (
  "id" text primary key,
  "orderId" text not null references "orders" on delete cascade,
  "type" text not null,
  "fileId" text references "files",
  "distanceKm" double precision,
  "at" bigint not null
);
create index "proofsByOrder" on "proofs" ("orderId", "id");
create index "proofsByFile" on "proofs" ("fileId");

create table "places" (
  "id" text primary key,
  "userId" text not null references "users",
  "label" text not null,
  "address" text not null,
  "lat" double precision not null,
  "lng" double precision not null
);
create index "placesByUser" on "places" ("userId", "id");

create table "favourites" (
  "userId" text not null references "users",
  "providerId" text not null references "users",
  primary key ("userId", "providerId")
);
create index "favouritesByProvider" on "favourites" ("providerId")
`
