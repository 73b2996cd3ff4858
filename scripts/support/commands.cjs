/** The command lines and settings of the server's processes, for development and tests. */
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.state');
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
const LOOPBACK_HOST = '127.0.0.1';
const REDIS_URL = process.env.REDIS_URL ?? `redis://${LOOPBACK_HOST}:6379/0`;

function buildPythonCommand(moduleName, ...moduleArguments) {
  return [PYTHON_PATH, '-m', moduleName, ...moduleArguments.map(String)];
}

function buildUvicornCommand(application, host, port, ...options) {
  const commonOptions = ['--host', host, '--port', port, '--log-level', 'warning'];
  return buildPythonCommand('uvicorn', application, ...commonOptions, ...options);
}

function buildApiCommand(host, port, ...options) {
  return buildUvicornCommand('devserver.api:create_dev_app', host, port, '--factory', ...options);
}

function buildMailSinkCommand(port, mailDirectory) {
  return buildPythonCommand('mail_sink', '--port', port, '--output-directory', mailDirectory);
}

const WORKER_COMMAND = buildPythonCommand(
  ...'celery --quiet -A landfall.tasks.worker worker --beat --concurrency 1'.split(' '),
  ...'--without-mingle --without-gossip'.split(' '),
);

/** Returns the worker's settings. Mail always goes to the sink on `smtpPort`. */
function buildJobSettings(databaseUrl, smtpPort, redisUrl = REDIS_URL) {
  return {
    REDIS_URL: redisUrl,
    REDIS_KEY_PREFIX: `${new URL(databaseUrl).pathname.slice(1)}:`,
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'landfall@example.com',
    // Celery otherwise prints a warning when it runs as root, as in a container.
    PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
  };
}

/** Returns the environment of a server process: defaults, overridden by `settings`. */
function buildServerEnvironment(settings) {
  return {
    CONTACT_PHONE: '07 5550 0100',
    ...process.env,
    PYTHONPATH: ['server', 'dev'].map((name) => path.join(ROOT_DIRECTORY, name)).join(':'),
    PYTHONUNBUFFERED: '1',
    ...settings,
  };
}

module.exports = {
  LOOPBACK_HOST,
  PYTHON_PATH,
  REDIS_URL,
  ROOT_DIRECTORY,
  STATE_DIRECTORY,
  WORKER_COMMAND,
  buildApiCommand,
  buildJobSettings,
  buildMailSinkCommand,
  buildPythonCommand,
  buildServerEnvironment,
  buildUvicornCommand,
};
