import groupBy from 'lodash-es/groupBy';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/screens/settings/licenseNotices.json';
/** Written by `npm run build:bundles`. */
const SOURCE_MAP_PATHS = ['build/bundles/android.js.map', 'build/bundles/ios.js.map'];
/** Matches the innermost package of a module's path. */
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

interface Manifest {
  name: string;
  version: string;
  license: string;
  dependencies: Record<string, string>;
}

interface Notice {
  name: string;
  license: string;
  text: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** Joins hard-wrapped lines, so that each paragraph wraps at the phone's width. */
function readParagraphs(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function listBundledDirectories(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.flatMap(source => {
    const modulePath = path.relative('.', source).replaceAll(path.sep, '/');
    return PACKAGE_DIRECTORY.exec(modulePath)?.[0] ?? [];
  });
}

/** Includes every direct dependency, because one can ship native code without a bundled module. */
function listShippedDirectories(): string[] {
  const directories = [
    ...Object.keys(readManifest('.').dependencies).map(name => `node_modules/${name}`),
    ...SOURCE_MAP_PATHS.flatMap(listBundledDirectories),
  ];
  return [...new Set(directories)].sort();
}

/** A package without a license file gets the standard text of the license that it declares. */
function readPackageNotice(directory: string): Notice {
  const { name, version, license } = readManifest(directory);
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  const filePath = fileName ? path.join(directory, fileName) : `assets/licenses/${license}.txt`;
  return { name: `${name} ${version}`, license, text: readParagraphs(filePath) };
}

const notices: Notice[] = [
  {
    name: 'Inter, Mana and Keyrune fonts',
    license: 'OFL-1.1',
    text: readParagraphs('assets/licenses/OFL.txt'),
  },
  ...listShippedDirectories().map(readPackageNotice),
];
const mergedNotices = Object.values(groupBy(notices, notice => notice.license + notice.text)).map(
  group => ({
    names: [...new Set(group.map(notice => notice.name))],
    license: group[0]?.license,
    text: group[0]?.text,
  }),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(mergedNotices, null, 2)}\n`);
