export const alertWaves = `
create table "alertWaves" (
  "id" text primary key,
  "orderId" text not null references "orders" on delete cascade,
  "providerIds" text not null
)
`
