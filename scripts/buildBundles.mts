// Builds the release JavaScript of both phones with Metro and compiles it with Hermes, as the
// native builds do. It needs no SDK, and it fails on an import that only the web accepts.
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';

const OUTPUT_DIRECTORY = 'build/bundles';

const hostDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const compilerPath = `node_modules/hermes-compiler/hermesc/${hostDirectory}/hermesc`;

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    ],
    {stdio: 'inherit'},
  );
  execFileSync(
    compilerPath,
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}
