// Runs the Python of server/.venv in server/, with this script's arguments.
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const serverDirectory = path.resolve(__dirname, '../server');
const pythonPath = path.join(
  serverDirectory,
  '.venv',
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);

if (require.main === module) {
  const { error, status } = spawnSync(pythonPath, process.argv.slice(2), {
    cwd: serverDirectory,
    stdio: 'inherit',
  });
  if (error) console.error(`Cannot run ${pythonPath}. Install the server's packages as README.md describes.`);
  process.exit(status ?? 1);
}

module.exports = { pythonPath, serverDirectory };
