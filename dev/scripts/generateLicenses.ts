import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/screens/settings/licenseNotices.json';

interface Manifest {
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

function readPackageNotice(name: string): Notice {
  const directory = path.join('node_modules', name);
  const { license } = readManifest(directory);
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readParagraphs(path.join(directory, fileName))
    : `Used under the ${license} licence.`;
  return { name, license, text };
}

const notices: Notice[] = [
  {
    name: 'Inter, Mana and Keyrune fonts',
    license: 'OFL-1.1',
    text: readParagraphs('assets/licenses/OFL.txt'),
  },
  ...Object.keys(readManifest('.').dependencies).map(readPackageNotice),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
