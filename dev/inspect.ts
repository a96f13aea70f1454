import { parseArgs } from 'node:util';
import { BUNDLED_EXERCISES } from '@/content/catalog';

const { values } = parseArgs({ options: { catalog: { type: 'boolean' } } });

if (values.catalog) {
  console.log(JSON.stringify(BUNDLED_EXERCISES, null, 2));
} else {
  console.error('Usage: npm run --silent inspect -- --catalog');
  process.exitCode = 1;
}
