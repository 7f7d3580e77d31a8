/** Writes the licence notices of every package that ships in the app. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import { exportProductionBundles } from './productionBundle';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(REPOSITORY_ROOT, 'src/features/licenses/licenses.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const HEADER_PATTERN = /^(\W*copyright (\(c\)|©|\d{4})|\W*(the )?mit license( \(mit\))?\W*$)/i;

interface PackageNotice {
  name: string;
  license: string;
  /** The title and copyright lines. */
  header: string;
  /** The remaining text, which many packages have in common. */
  terms: string;
}

function readPackageNotice(directory: string): PackageNotice {
  const manifest: { name: string; license?: string } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  const text = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '';
  const paragraphs = text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  const headerLength = Math.max(
    0,
    paragraphs.findIndex((line) => !HEADER_PATTERN.test(line)),
  );
  return {
    name: manifest.name,
    license: manifest.license ?? paragraphs[0] ?? '',
    header: paragraphs.slice(0, headerLength).join('\n\n'),
    terms: paragraphs.slice(headerLength).join('\n\n'),
  };
}

async function generateLicenses(): Promise<void> {
  const bundles = await exportProductionBundles('javascript');
  // A dependency with only native code is in no bundle.
  const directories = new Set([
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...bundles
      .flatMap((bundle) => bundle.modulePaths)
      .flatMap((modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? []),
  ]);
  const notices = [...directories]
    .map((directory) => path.join(REPOSITORY_ROOT, directory))
    .filter((directory) => existsSync(path.join(directory, 'package.json')))
    .map(readPackageNotice);
  const uniqueNotices = [...new Map(notices.map((notice) => [notice.name, notice])).values()].sort(
    (left, right) => left.name.localeCompare(right.name),
  );
  const terms = [...new Set(uniqueNotices.map((notice) => notice.terms))];
  const packages = uniqueNotices.map(({ terms: packageTerms, ...notice }) => ({
    ...notice,
    termsIndex: terms.indexOf(packageTerms),
  }));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, terms }, null, 2)}\n`);
}

void generateLicenses();
