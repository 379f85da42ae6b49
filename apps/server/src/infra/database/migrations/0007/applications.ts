export const applications = `
alter table "documents" add column "sentFor" text;
update "documents" set "sentFor" = (
  select "vehicleKind" from "profiles" where "userId" = "documents"."providerId" and "submittedAt" is not null
)
`
