/**
 * Writes the scenes of scenes/<area>.js to screenshots/<area>/<scene>.<variant>.png.
 * Usage: npm run screenshots [-- --only REGEX --variants light,dark|all --skip-build]
 */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runWithPreview } from '../support/previewServer';
import { runScene } from './runScene';
import { VARIANTS } from './variants';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

/** Returns the scenes whose `<area>/<name>` matches namePattern. */
function loadScenes(namePattern) {
  const scenes = readdirSync(SCENE_DIRECTORY)
    .flatMap((fileName) =>
      require(path.join(SCENE_DIRECTORY, fileName)).scenes.map((scene) => ({
        ...scene,
        name: `${path.parse(fileName).name}/${scene.name}`,
      })),
    )
    .filter((scene) => namePattern.test(scene.name));
  if (scenes.length === 0) {
    throw new RangeError(`--only ${namePattern} matches no scene`);
  }
  return scenes;
}

function parseVariantNames(text) {
  const knownNames = Object.keys(VARIANTS);
  const variantNames = text === 'all' ? knownNames : text.split(',');
  if (!variantNames.every((name) => knownNames.includes(name))) {
    throw new RangeError(`--variants must be all or among ${knownNames}, received ${text}`);
  }
  return variantNames;
}

const { values: flags } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    variants: { type: 'string', default: 'light' },
    'skip-build': { type: 'boolean', default: false },
  },
});
const scenes = loadScenes(new RegExp(flags.only));
const variantNames = parseVariantNames(flags.variants);

runWithPreview({ shouldBuild: !flags['skip-build'] }, async (preview) => {
  for (const scene of scenes) {
    for (const variantName of variantNames) {
      const errorMessages = await runScene(preview, scene, variantName);
      if (errorMessages.length > 0) {
        console.error(`FAILED ${scene.name} (${variantName})`);
        new Set(errorMessages).forEach((message) => console.error(message));
        process.exitCode = 1;
        break;
      }
    }
  }
});
