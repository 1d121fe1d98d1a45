// Fails when a release bundle (`npm run build`) holds a source from dev/ or test/.
const fs = require('node:fs');
const path = require('node:path');

const BUNDLES = path.resolve(__dirname, '../../dist/release/_expo/static/js');

function sourcesOf(platform) {
  const folder = path.join(BUNDLES, platform);
  return fs
    .readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(folder, name), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = sourcesOf(platform);
  // Without this, a change in how the maps spell paths would let everything pass.
  if (!sources.includes('/App.js')) throw new Error(`The ${platform} map does not name /App.js.`);
  const strays = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  console.log(`${platform}: ${sources.length} sources, none from dev/ or test/`);
}
