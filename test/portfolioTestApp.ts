import type { Holding } from '../mobile/src/domain/portfolio/holding';
import { applyBackup } from '../mobile/src/store/backup/applyBackupAction';
import { startTestApp } from './TestApp';

/** Starts an app that already has `holdings` and the snapshot rows `snapshots`. */
export async function startPortfolioApp(holdings: Holding[] = [], snapshots: string[] = []) {
  const app = await startTestApp();
  await app.saveChange(
    applyBackup({ holdings, snapshots, alerts: [], watchlist: [], settings: app.state.settings }),
  );
  return app;
}
