import { installDependencies, run } from './run.mjs';

installDependencies();
run('npx tsx scripts/buildViewer.ts');
run(['npx expo start --go', ...process.argv.slice(2)].join(' '));
