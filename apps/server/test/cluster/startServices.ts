import { startPostgres, startS3, startValkey } from '../../../../scripts/services.mjs'

/** Starts each service whose address is not given. They end with this process. */
export async function setup() {
  const services = { TEST_DATABASE_URL: startPostgres, TEST_VALKEY_URL: startValkey, TEST_S3_URL: startS3 }
  for (const [name, start] of Object.entries(services)) process.env[name] ||= (await start()).url
  process.env.DATABASE_URL = process.env.TEST_DATABASE_URL
}
