import type { FastifyInstance } from 'fastify'
import type { Settings } from '../../infra/settings'

/** Phones read these files to confirm that the operator's own app may open this host's links. */
export function appLinks(app: FastifyInstance, { APP_ID, ANDROID_FINGERPRINTS, APPLE_TEAM_ID }: Settings): void {
  const publish = (name: string, content: object): void =>
    void app.get(`/.well-known/${name}`, { schema: { hide: true } }, async () => content)
  if (ANDROID_FINGERPRINTS.length > 0) {
    const target = { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: ANDROID_FINGERPRINTS }
    publish('assetlinks.json', [{ relation: ['delegate_permission/common.handle_all_urls'], target }])
  }
  if (APPLE_TEAM_ID) {
    const details = [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/app/*' }] }]
    publish('apple-app-site-association', { applinks: { details } })
  }
}
