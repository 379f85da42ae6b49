const [SHIFT, DAY] = [8 * 3_600_000, 24 * 3_600_000]

// A job used to leave its running shift running. Such a shift ends with its job, or after 8 hours if it was forgotten.
export const settling = `
alter table "orders" add column "wrongCodes" text not null default '[]';
alter table "orders" add column "removedShiftRevision" integer not null default 0;

update "shifts" set "status" = 'submitted', "revision" = "revision" + 1, "endedAt" = (
  select case
    when "orders"."endedAt" < "shifts"."startedAt" then "shifts"."startedAt"
    when "orders"."endedAt" > "shifts"."startedAt" + ${DAY} then "shifts"."startedAt" + ${SHIFT}
    else "orders"."endedAt"
  end
  from "orders" where "orders"."id" = "shifts"."orderId"
)
where "status" = 'running'
  and exists (select 1 from "orders" where "orders"."id" = "shifts"."orderId" and "orders"."endedAt" is not null)
`
