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
) where "id" in (select "accusedId" from "reports")
`
