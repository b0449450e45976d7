// Android and iOS let an installed app open this server's links only if the server names that app.
import type { FastifyInstance } from 'fastify';

export interface AppLinkSettings {
  readonly appId?: string;
  readonly androidCertificates?: readonly string[];
  readonly appleTeamId?: string;
}

export async function appLinks(
  app: FastifyInstance,
  { settings }: { settings: AppLinkSettings },
): Promise<void> {
  const { appId, androidCertificates, appleTeamId } = settings;
  if (androidCertificates) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidCertificates,
        },
      },
    ]);
  }
  if (appleTeamId) {
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [
          { appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/offer/*' }, { '/': '/order/*' }] },
        ],
      },
    }));
  }
}
