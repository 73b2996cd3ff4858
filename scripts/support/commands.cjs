/** The command lines and settings of the server's processes, for development and tests. */
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.state');
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
const LOOPBACK_HOST = '127.0.0.1';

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
  ROOT_DIRECTORY,
  STATE_DIRECTORY,
  buildApiCommand,
  buildPythonCommand,
  buildServerEnvironment,
  buildUvicornCommand,
};
