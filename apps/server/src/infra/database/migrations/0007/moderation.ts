// Deadlines missed before the last order was posted are old news, and would otherwise all be pushed at once.
// A job that only a suspension held up used to stay a call for help after the person was restored.
export const moderation = `
alter table "reports" add column "orderId" text;
update "reports" set "orderId" = case "subject"
  when 'order' then "subjectId"
  when 'message' then (select "orderId" from "messages" where "id" = "reports"."subjectId")
  when 'review' then (select "orderId" from "reviews" where "id" = "reports"."subjectId")
  when 'question' then (select "orderId" from "questions" where "id" = "reports"."subjectId")
end;

alter table "users" add column "removedName" text;
update "users" set "removedName" = (
  select "content" from "reports"
  where "accusedId" = "users"."id" and "subject" = 'user' and "content" != '' and "verdict" like '%"hideContent":true%'
  order by "resolvedAt" desc limit 1
) where "id" in (select "accusedId" from "reports");

alter table "auditLog" add column "otherUserId" text references "users";
update "auditLog" set "otherUserId" = (
  select case when "clientId" = "auditLog"."userId" then "providerId" else "clientId" end
  from "orders" where "id" = "auditLog"."orderId"
) where "action" in ('completedJob', 'cancelledJob');
create index "auditByOtherUser" on "auditLog" ("otherUserId", "id") where "otherUserId" is not null;

alter table "orders" add column "completedBy" text;
update "orders" set "completedBy" = (
  select min("moderatorId") from "auditLog" where "orderId" = "orders"."id" and "action" = 'completedJob'
) where "id" in (select "orderId" from "auditLog" where "action" = 'completedJob');

alter table "orders" add column "overdueAlertedAt" bigint;
update "orders" set "overdueAlertedAt" = (select "createdAt" from "orders" order by "id" desc limit 1)
where "status" in ('assigned', 'enRoute', 'loading', 'inTransit');

alter table "orders" add column "clientHelpAt" bigint;
alter table "orders" add column "providerHelpAt" bigint;
update "orders" set
  "clientHelpAt" = case when "clientHelpReason" is not null then "helpRequestedAt" end,
  "providerHelpAt" = case when "providerHelpReason" is not null then "helpRequestedAt" end
where "helpRequestedAt" is not null;
update "orders" set "helpRequestedAt" = null
where "status" in ('loading', 'inTransit') and "helpRequestedAt" is not null
  and "clientHelpAt" is null and "providerHelpAt" is null
  and not exists (
    select 1 from "users" join "suspensions" on "suspensions"."phoneHash" = "users"."phoneHash"
    where "users"."id" in ("orders"."clientId", "orders"."providerId")
  )
`
