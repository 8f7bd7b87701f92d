import type { LogoResult } from '@/api/logos';
import { deleteAccountLogos, listLogoPaths, replaceBrandLogo } from '@/db/avatars/brandLogos';
import { getSettings } from '@/db/settings';

import type { MailContext } from '../context';
import { getAvatarStore } from './avatarStore';

export async function areLogosEnabled(context: MailContext): Promise<boolean> {
  const { showAvatars, showCompanyLogos } = await getSettings(context.db);
  return showAvatars && showCompanyLogos;
}

/** Publishes the stored logos, or none while they are turned off. */
export function loadLogos(context: MailContext): Promise<void> {
  const { files } = context.services;
  return context.runExclusive('loadLogos', async () => {
    const rows = (await areLogosEnabled(context)) ? await listLogoPaths(context.db) : [];
    getAvatarStore(context).setState({
      logos: new Map(rows.map(({ domain, path }) => [domain, files.getUri(path)])),
    });
  });
}

export async function storeLogos(context: MailContext, results: LogoResult[]): Promise<void> {
  const { files, createUuid } = context.services;
  const previousPaths = [];
  for (const { domain, pngBase64, expiresAt } of results) {
    let path: string | null = null;
    if (pngBase64 !== null) {
      path = `logos/${createUuid()}.png`;
      await files.writeBase64(path, pngBase64);
    }
    const logo = { domain, path, expiresAt: Date.parse(expiresAt) };
    previousPaths.push(await context.db.transaction((tx) => replaceBrandLogo(tx, logo)));
  }
  await loadLogos(context);
  await removeFiles(context, previousPaths);
}

/** The cache lists who wrote to the user, so an account's part of it goes with the account. */
export async function removeAccountLogos(context: MailContext, accountId: string): Promise<void> {
  const removedLogos = await deleteAccountLogos(context.db, accountId);
  const remainingDomains = new Set(getAvatarStore(context).getState().requestedLogoDomains);
  for (const { domain } of removedLogos) remainingDomains.delete(domain);
  getAvatarStore(context).setState({ requestedLogoDomains: remainingDomains });
  await loadLogos(context);
  await removeFiles(
    context,
    removedLogos.map((logo) => logo.path),
  );
}

async function removeFiles(context: MailContext, paths: (string | null)[]): Promise<void> {
  for (const path of paths) {
    if (path !== null) await context.services.files.remove(path);
  }
}
