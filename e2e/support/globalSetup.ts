import { loadEnvironment } from '../../dev/scripts/environment';
import { requirePostgres } from '../../dev/scripts/postgres';
import { requireDovecot, requirePython, requireRedisServer } from '../../dev/scripts/prerequisites';
import { servePreviewExport } from '../../dev/scripts/previewExport';

export default async function setUpPreview(): Promise<() => void> {
  requirePython();
  requireDovecot();
  requireRedisServer();
  await requirePostgres(loadEnvironment().DATABASE_URL);

  const preview = await servePreviewExport();
  // Workers start after this function and read the configuration again.
  process.env.E2E_APP_URL = preview.url;
  return preview.close;
}
