import { run } from './run.mjs';

// Expo copies public/, where the viewer is built, into dist/.
run('npx tsx scripts/buildViewer.ts');
run('npx expo export --platform web --output-dir dist');
