import { startTestBackend } from '../../scripts/support/testBackend.cjs';
import { updateWebBuild } from './webBuild';

export default async function startSharedBackend() {
  await updateWebBuild();
  const { apiUrl, scenarioUrl, settings, stop } = await startTestBackend();
  process.env.E2E_SHARED_BACKEND = JSON.stringify({ apiUrl, scenarioUrl, settings });
  return stop;
}
