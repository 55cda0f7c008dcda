// Fails when a release artifact contains a module from dev/ or test/. It reads the source maps
// that `npm run build:bundles` wrote.
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {build} from 'vite';

const FORBIDDEN_PATH_PATTERN = /^(server\/)?(dev|test)(\/|$)/;

/** Metro writes an index map, with one section for each module. */
interface IndexSourceMap {
  sections: {map: {sources: string[]}}[];
}

function listBundleModules(platform: string): string[] {
  const content = readFileSync(`build/bundles/${platform}.js.map`, 'utf8');
  const sourceMap: IndexSourceMap = JSON.parse(content);
  return sourceMap.sections.flatMap(section => section.map.sources);
}

/** Reads the module graph, because a chunk omits a module whose constants were inlined. */
async function listWebModules(): Promise<string[]> {
  const modulePaths: string[] = [];
  await build({
    logLevel: 'error',
    build: {write: false},
    plugins: [
      {
        name: 'list-modules',
        buildEnd() {
          modulePaths.push(...this.getModuleIds());
        },
      },
    ],
  });
  return modulePaths;
}

function listServerPackages(): string[] {
  const goArguments = ['-C', 'server', 'list', '-deps', '-f', '{{.Dir}}', './cmd/korak'];
  return execFileSync('go', goArguments, {encoding: 'utf8'}).trim().split('\n');
}

function checkArtifact(name: string, entryPath: string, absolutePaths: string[]) {
  const modulePaths = absolutePaths.map(absolutePath => path.relative('.', absolutePath));
  // Without this, a list whose paths had another form would always pass.
  if (!modulePaths.includes(entryPath)) {
    throw new Error(`${name}: the module list lacks the entry point ${entryPath}`);
  }
  const forbiddenPaths = modulePaths.filter(modulePath => FORBIDDEN_PATH_PATTERN.test(modulePath));
  if (forbiddenPaths.length > 0) {
    console.error(`${name} must not contain ${forbiddenPaths.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${name}: ${modulePaths.length} modules, none from dev/ or test/`);
  }
}

checkArtifact('Android bundle', 'index.js', listBundleModules('android'));
checkArtifact('iOS bundle', 'index.js', listBundleModules('ios'));
checkArtifact('Web client', 'web/main.tsx', await listWebModules());
checkArtifact('Server binary', 'server/cmd/korak', listServerPackages());
