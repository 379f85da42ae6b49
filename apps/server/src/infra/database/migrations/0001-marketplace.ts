export const marketplace = `
create table "secrets" ("name" text primary key, "value" text not null);

create table "users" (
  "id" text primary key,
  "phone" text unique,
  "phoneHash" text unique,
  "name" text not null,
  "photoId" text,
  "isClient" integer not null,
  "isProvider" integer not null,
  "activeRole" text,
  "city" text not null,
  "language" text not null,
  "notifications" text not null,
  "createdAt" bigint not null,
  "deletionRequestedAt" bigint,
  "eraseAt" bigint
);
create index "usersByPhoto" on "users" ("photoId") where "photoId" is not null;
create index "usersToErase" on "users" ("eraseAt") where "eraseAt" is not null;

create table "sessions" (
  "id" text primary key,
  "userId" text not null references "users",
  "sessionHash" text not null unique,
  "sessionExpiresAt" bigint not null,
  "refreshHash" text not null unique,
  "refreshExpiresAt" bigint not null,
  "previousRefreshHash" text unique,
  "confirmedAt" bigint,
  "pushToken" text unique,
  "webPushKeys" text
);
create index "sessionsByUser" on "sessions" ("userId");
create index "sessionsByExpiry" on "sessions" ("refreshExpiresAt");

create table "signInCodes" ("phoneHash" text primary key, "codeHash" text not null, "sentAt" bigint not null);

create table "signInEvents" (
  "id" text primary key,
  "kind" text not null,
  "phoneHash" text,
  "networkHash" text not null,
  "at" bigint not null
);
create index "signInEventsByPhone" on "signInEvents" ("phoneHash", "at");
create index "signInEventsByNetwork" on "signInEvents" ("networkHash", "at");
create index "signInEventsByTime" on "signInEvents" ("at");

create table "files" (
  "id" text primary key,
  "ownerId" text references "users",
  "contentType" text not null,
  "bytes" integer not null,
  "checkAt" bigint
);
create index "filesByOwner" on "files" ("ownerId");
create index "filesToCheck" on "files" ("checkAt") where "checkAt" is not null;

create table "profiles" (
  "userId" text primary key references "users",
  "vehicleKind" text not null,
  "plate" text not null,
  "capacityKg" integer not null,
  "shiftRate" integer not null,
  "tripRateFrom" integer,
  "regionLat" double precision not null,
  "regionLng" double precision not null,
  "regionRadiusKm" integer not null,
  "status" text not null,
  "revision" integer not null,
  "rejectReason" text,
  "submittedAt" bigint,
  "online" integer not null,
  "ratingAvg" double precision not null,
  "ratingCount" integer not null,
  check ("online" = 0 or "status" = 'approved')
);
create index "profilesToMatch" on "profiles" ("online", "vehicleKind", "regionLat", "regionLng");
create index "profilesToModerate" on "profiles" ("status", "submittedAt", "userId");

create table "documents" (
  "id" text primary key,
  "providerId" text not null references "profiles" on delete cascade,
  "type" text not null,
  "fileId" text not null references "files",
  "uploadedAt" bigint not null,
  unique ("providerId", "type", "fileId")
);
create index "documentsByFile" on "documents" ("fileId");

create table "locationPings" (
  "providerId" text primary key,
  "orderId" text,
  "lat" double precision not null,
  "lng" double precision not null,
  "at" bigint not null
);

create table "orders" (
  "id" text primary key,
  "clientId" text not null references "users",
  "version" integer not null default 1,
  "revision" integer not null default 1,
  "status" text not null,
  "vehicleKind" text not null,
  "pickupAddress" text not null,
  "pickupLat" double precision not null,
  "pickupLng" double precision not null,
  "dropoffAddress" text,
  "dropoffLat" double precision,
  "dropoffLng" double precision,
  "isBooking" integer not null,
  "scheduledAt" bigint not null,
  "expiresAt" bigint not null,
  "description" text not null,
  "weightKg" integer,
  "shiftCount" integer,
  "clientPrice" integer,
  "currency" text not null,
  "timeZone" text not null,
  "excludedProviderIds" text not null,
  "alertedCount" integer not null default 0,
  "acceptedOfferId" text,
  "providerId" text references "users",
  "plate" text,
  "agreedPrice" integer,
  "agreedTotal" integer,
  "cancelledBy" text,
  "cancelReason" text,
  "editedAt" bigint,
  "helpRequestedAt" bigint,
  "clientHelpReason" text,
  "providerHelpReason" text,
  "delayed" integer not null default 0,
  "remindAt" bigint,
  "messageCount" integer not null default 0,
  "clientUnread" integer not null default 0,
  "providerUnread" integer not null default 0,
  "createdAt" bigint not null,
  "acceptedAt" bigint,
  "endedAt" bigint,
  "weekStart" text,
  check ("providerId" is not null or "status" in ('open', 'cancelled', 'expired'))
);
create unique index "oneJobUnderWay" on "orders" ("providerId") where "status" in ('enRoute', 'loading', 'inTransit');
create index "ordersByClient" on "orders" ("clientId", "id");
create index "ordersByClientStatus" on "orders" ("clientId", "status");
create index "ordersByProvider" on "orders" ("providerId", "id");
create index "ordersByProviderStatus" on "orders" ("providerId", "status", "endedAt", "id");
create index "ordersByProviderWeek" on "orders" ("providerId", "weekStart") where "weekStart" is not null;
create index "ordersToMatch" on "orders" ("status", "vehicleKind", "pickupLat", "pickupLng");
create index "ordersToExpire" on "orders" ("status", "expiresAt");
create index "ordersToRemind" on "orders" ("remindAt") where "remindAt" is not null;

create table "orderPhotos" (
  "orderId" text not null references "orders" on delete cascade,
  "fileId" text not null references "files",
  "position" integer not null,
  primary key ("orderId", "position")
);
create index "orderPhotosByFile" on "orderPhotos" ("fileId");

create table "offers" (
  "id" text primary key,
  "orderId" text not null references "orders" on delete cascade,
  "providerId" text not null references "users",
  "price" integer not null,
  "total" integer not null,
  "currency" text not null,
  "isClientPrice" integer not null,
  "etaMin" integer not null,
  "distanceKm" double precision not null,
  "etaSource" text not null,
  "status" text not null,
  "createdAt" bigint not null
);
create unique index "onePendingOffer" on "offers" ("orderId", "providerId") where "status" = 'pending';
create unique index "oneAcceptedOffer" on "offers" ("orderId") where "status" = 'accepted';
create index "offersByOrder" on "offers" ("orderId", "id");
create index "offersByProvider" on "offers" ("providerId", "status");

create table "messages" (
  "id" text primary key,
  "orderId" text not null references "orders" on delete cascade,
  "senderId" text not null references "users",
  "text" text not null,
  "key" text,
  "hidden" integer not null,
  "sentAt" bigint not null
);
create index "messagesByOrder" on "messages" ("orderId", "id");
create index "messagesBySender" on "messages" ("senderId");

create table "reviews" (
  "id" text primary key,
  "orderId" text not null unique references "orders" on delete cascade,
  "clientId" text not null references "users",
  "providerId" text not null references "users",
  "stars" integer not null check ("stars" between 1 and 5),
  "hidden" integer not null,
  "text" text not null,
  "createdAt" bigint not null,
  "editedAt" bigint
);
create index "reviewsByProvider" on "reviews" ("providerId", "hidden", "stars");
create index "reviewsByClient" on "reviews" ("clientId");

create table "idempotencyKeys" (
  "userId" text not null references "users",
  "key" text not null,
  "requestHash" text not null,
  "entityId" text not null,
  "createdAt" bigint not null,
  primary key ("userId", "key")
);
create index "idempotencyKeysByAge" on "idempotencyKeys" ("createdAt");

create table "pushOutbox" (
  "id" text primary key,
  "sessionId" text not null references "sessions" on delete cascade,
  "orderId" text,
  "type" text not null,
  "payload" text not null,
  "rank" integer not null,
  "attempts" integer not null,
  "ticketId" text,
  "sentTo" text,
  "dueAt" bigint not null,
  "expiresAt" bigint not null
);
create index "pushOutboxInOrder" on "pushOutbox" ("rank", "id") where "ticketId" is null;
create index "pushOutboxToCheck" on "pushOutbox" ("dueAt") where "ticketId" is not null;
create index "pushOutboxBySession" on "pushOutbox" ("sessionId");

create table "blocks" (
  "blockerId" text not null references "users",
  "blockedId" text not null references "users",
  "knowsName" integer not null,
  "createdAt" bigint not null,
  primary key ("blockerId", "blockedId")
);
create index "blocksByBlocked" on "blocks" ("blockedId");

create table "reports" (
  "id" text primary key,
  "reporterId" text not null references "users",
  "accusedId" text not null references "users",
  "accusedPhoneHash" text not null,
  "subject" text not null,
  "subjectId" text not null,
  "reason" text not null,
  "content" text not null,
  "createdAt" bigint not null,
  "resolvedAt" bigint,
  "resolvedBy" text,
  "verdict" text
);
create index "openReports" on "reports" ("id") where "resolvedAt" is null;
create index "reportsByReporter" on "reports" ("reporterId");
create index "reportsByAccused" on "reports" ("accusedId");

create table "reportPhotos" (
  "reportId" text not null references "reports" on delete cascade,
  "fileId" text not null references "files",
  primary key ("fileId", "reportId")
);
create index "reportPhotosByReport" on "reportPhotos" ("reportId");

create table "suspensions" (
  "phoneHash" text primary key,
  "userId" text not null unique references "users",
  "suspendedAt" bigint not null
)
`
