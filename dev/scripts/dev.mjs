import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

if (!existsSync('server/.venv')) {
  console.error(
    'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock',
  );
  process.exit(1);
}

const preparation = spawnSync('.venv/bin/python', ['-m', 'dev', 'prepare'], {
  cwd: 'server',
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
  Preview  http://127.0.0.1:5173
  API      http://127.0.0.1:8000
  Metro    http://127.0.0.1:8081
`);

const { result } = concurrently(
  [
    { name: 'api', command: '.venv/bin/python -u -m dev serve', cwd: 'server' },
    { name: 'metro', command: 'npm start --silent' },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mts' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.catch(() => process.exit(1));
