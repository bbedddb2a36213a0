// `npm test`: builds the release, runs the three test runners and sums their own reports.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { hasDatabase } from '../dev/support/postgres';
import { getChromiumLaunchOptions } from './support/chromium';

function countJestReport(report) {
  return { passed: report.numPassedTests, failed: report.numFailedTests };
}

const RUNNERS = [
  {
    command:
      'npm run test:node -- --reporter=default --reporter=json --outputFile.json=reports/node.json',
    reportPath: 'reports/node.json',
    countReport: countJestReport,
  },
  {
    command: 'npm run test:app -- --json --outputFile=reports/app.json',
    reportPath: 'reports/app.json',
    countReport: countJestReport,
  },
  {
    command: 'npm run test:browser -- --reporter=list,json',
    reportPath: 'reports/browser.json',
    countReport: ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }),
  },
];

function runCommand(command: string) {
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: 'reports/browser.json' };
  return spawnSync(command, { shell: true, stdio: 'inherit', env }).status === 0;
}

function runTests({ command, reportPath, countReport }) {
  const hasSucceeded = runCommand(command);
  if (!existsSync(reportPath)) return { passed: 0, failed: 1 };
  const { passed, failed } = countReport(JSON.parse(readFileSync(reportPath, 'utf8')));
  // A file that fails to load fails its runner without failing any test.
  return { passed, failed: hasSucceeded ? failed : Math.max(failed, 1) };
}

try {
  await hasDatabase('postgres');
  getChromiumLaunchOptions();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

rmSync('reports', { recursive: true, force: true });
mkdirSync('reports');
if (!runCommand('npm run build')) process.exit(1);

const results = RUNNERS.map(runTests);
const passedCount = results.reduce((total, result) => total + result.passed, 0);
const failedCount = results.reduce((total, result) => total + result.failed, 0);
console.log(`${passedCount} passed, ${failedCount} failed`);
process.exit(failedCount === 0 ? 0 : 1);
