import { Buffer } from 'node:buffer';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

// Run after `expo export` to build/native. Free Premium must never ship to a phone.
const LOCAL_BILLING = 'local-billing-test-purchase';
const STORE_BILLING = 'premium_annual';

const MAX_BYTES = 4_400_000;

function stop(message) {
  console.error(message);
  process.exit(1);
}

if (!readFileSync('services/billing/localBilling.ts', 'utf8').includes(LOCAL_BILLING)) {
  stop(`The local billing no longer holds "${LOCAL_BILLING}", so this check cannot find it.`);
}

for (const platform of ['android', 'ios']) {
  const folder = join('build/native/_expo/static/js', platform);
  const files = readdirSync(folder).filter((name) => /\.(js|hbc)$/.test(name));
  const bundle = Buffer.concat(files.map((name) => readFileSync(join(folder, name))));
  if (bundle.includes(LOCAL_BILLING)) stop(`The ${platform} bundle contains the local billing.`);
  if (!bundle.includes(STORE_BILLING)) stop(`The ${platform} bundle lacks the store's billing.`);

  const megabytes = ({ length }) => (length / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes(bundle)} MB, ${megabytes(gzipSync(bundle))} MB gzipped`);
  if (bundle.length > MAX_BYTES) stop(`The ${platform} bundle is over its budget.`);
}
