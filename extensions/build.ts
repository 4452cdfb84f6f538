// Usage: npm run build:extensions [-- messageFilter safari]
import {bundleExtension, EXTENSION_NAMES} from './bundle';

const asked = process.argv.slice(2);

for (const wanted of asked.length > 0 ? asked : EXTENSION_NAMES) {
  const name = EXTENSION_NAMES.find(each => each === wanted);
  if (!name) {
    throw new Error(`"${wanted}" is none of ${EXTENSION_NAMES.join(', ')}.`);
  }
  console.log(`Built ${bundleExtension(name)}`);
}
