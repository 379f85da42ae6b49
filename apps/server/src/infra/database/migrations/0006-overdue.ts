// This index fixed the times after which a job is overdue. Queries now take them from `TIMES`.
export const overdue = `
drop index "ordersByUrgency"
`
