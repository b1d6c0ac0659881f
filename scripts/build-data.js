/**
 * Generates the bundled tables by calling buildData() of each scripts/data/build-*.js.
 * Usage: npm run build:data [-- NAME], where NAME selects scripts/data/build-NAME.js.
 */
import { readdirSync } from 'node:fs';
import path from 'node:path';

const BUILDER_DIRECTORY = path.join(__dirname, 'data');
const BUILDER_FILE_PATTERN = /^build-[a-z-]+\.js$/;

async function runBuilders(builderName) {
  const fileNames = builderName
    ? [`build-${builderName}.js`]
    : readdirSync(BUILDER_DIRECTORY).filter((fileName) => BUILDER_FILE_PATTERN.test(fileName));
  for (const fileName of fileNames) {
    await require(path.join(BUILDER_DIRECTORY, fileName)).buildData();
    console.log(`Ran ${fileName}`);
  }
}

runBuilders(process.argv[2]);
