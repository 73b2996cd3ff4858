/** The job worker and the mail sink of a test backend. */
const { mkdtempSync, rmSync } = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {
  WORKER_COMMAND,
  buildJobSettings,
  buildMailSinkCommand,
  buildServerEnvironment,
} = require('./commands.cjs');
const { findFreePort, startProcess, startServer, stopProcess } = require('./processes.cjs');
const { requestScenario } = require('./testBackend.cjs');

/** Returns `{ listMails, startMailSink, stopMailSink, stop }`, with both processes started. */
async function startTestJobs(backend, redisUrl) {
  const mailDirectory = mkdtempSync(path.join(os.tmpdir(), 'landfall-mail-'));
  const smtpPort = await findFreePort();
  const env = buildServerEnvironment({
    ...backend.settings,
    ...buildJobSettings(backend.settings.DATABASE_URL, smtpPort, redisUrl),
    JOB_INTERVAL_SECONDS: '1',
  });
  let mailSink;

  async function startMailSink() {
    mailSink = await startServer(buildMailSinkCommand(smtpPort, mailDirectory), smtpPort, { env });
  }

  await startMailSink();
  const worker = startProcess(WORKER_COMMAND, { env });
  return {
    /** Resolves to `[{ to, subject, text, attachments: [{ name, text }] }]`, oldest first. */
    listMails: () =>
      requestScenario(backend, 'GET', `/mails?directory=${encodeURIComponent(mailDirectory)}`),
    startMailSink,
    stopMailSink: () => stopProcess(mailSink),
    stop: async () => {
      await stopProcess(worker);
      await stopProcess(mailSink);
      rmSync(mailDirectory, { recursive: true });
    },
  };
}

module.exports = { startTestJobs };
