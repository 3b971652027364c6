import type { FastifyInstance } from 'fastify'

interface AppLinkOptions {
  iosTeamId?: string
  androidFingerprints?: string[]
}

const APP_ID = 'app.formulaonewidget'

/** The files by which iOS and Android let an invite link open the installed app. */
export async function appLinkRoutes(
  app: FastifyInstance,
  { iosTeamId, androidFingerprints }: AppLinkOptions,
): Promise<void> {
  const publish = (name: string, body: unknown) =>
    app.get(`/.well-known/${name}`, { schema: { hide: true } }, () => body)

  if (iosTeamId)
    publish('apple-app-site-association', {
      applinks: {
        details: [
          {
            appIDs: [`${iosTeamId}.${APP_ID}`],
            components: [{ '/': '/app/join/*' }],
          },
        ],
      },
    })
  if (androidFingerprints)
    publish('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ])
}
