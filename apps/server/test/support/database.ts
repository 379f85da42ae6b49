import { randomUUID } from 'node:crypto'
import pg from 'pg'

async function administer(statement) {
  const client = new pg.Client(process.env.DATABASE_URL)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** With DATABASE_URL set, each server gets a new database beside the one named, which is left alone. */
export async function createDatabase(template = 'template1') {
  if (!process.env.DATABASE_URL) return { url: undefined, drop: async () => {} }
  const name = `cargo_test_${randomUUID().replaceAll('-', '')}`
  await administer(`create database ${name} template ${template}`)
  const url = new URL(process.env.DATABASE_URL)
  url.pathname = name
  return { name, url: url.href, drop: () => administer(`drop database ${name} with (force)`) }
}
