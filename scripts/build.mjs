import { installDependencies, run } from './run.mjs';

installDependencies();
// Expo copies public/, where the viewer is built, into dist/.
run('npx tsx scripts/buildViewer.ts');
run('npx expo export --platform web --output-dir dist');
