import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import example from '@/settings.example.json';

const dist = path.resolve(process.env.AKOMA_DIST ?? 'dist');

const filesIn = (...parts) =>
  readdirSync(path.resolve(...parts), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));

const readJson = (...parts) => JSON.parse(readFileSync(path.resolve(...parts), 'utf8'));

const holding = (part, text) =>
  filesIn(dist, part).filter((file) => readFileSync(file).includes(text));

/** The project's own files that went into a bundle, by its source maps. */
const sourcesOf = (part) =>
  filesIn(dist, part === 'functions' ? part : `source-maps/${part}`)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => readJson(file).sources)
    .filter((source) => !source.includes('node_modules/'))
    .map((source) => source.replace(process.cwd(), '').replace(/^(\.\.\/|\/)+/, ''));

describe.each(['web', 'ios', 'android', 'functions'])('the %s release', (part) => {
  test('is built from no file of dev/ or test/', () => {
    const sources = sourcesOf(part);
    expect(sources).toContainEqual(expect.stringMatching(/^domain\//));
    expect(sources.filter((source) => /^(dev|test)\//.test(source))).toEqual([]);
  });

  test('holds its own settings, and no emulator address', () => {
    expect(holding(part, example.apiUrl)).not.toEqual([]);
    expect(holding(part, 'demo-akoma')).toEqual([]);
    expect(holding(part, '127.0.0.1:')).toEqual([]);
  });

  test('holds no copy of a file of dev/, such as a portrait', () => {
    const devFiles = new Set(filesIn('dev').map((file) => readFileSync(file, 'base64')));
    expect(
      filesIn(dist, part).filter((file) => devFiles.has(readFileSync(file, 'base64'))),
    ).toEqual([]);
  });
});

test('the web page loads scripts that exist, and publishes no source map', () => {
  const page = readFileSync(path.join(dist, 'web/index.html'), 'utf8');
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, src]) => src);
  expect(scripts).not.toEqual([]);
  expect(scripts.filter((src) => !existsSync(path.join(dist, 'web', src)))).toEqual([]);
  expect(filesIn(dist, 'web').filter((file) => file.endsWith('.map'))).toEqual([]);
});

describe('the functions package', () => {
  const entry = path.join(dist, 'functions/index.js');

  test('declares every package that it loads', () => {
    const { dependencies } = readJson(dist, 'functions/package.json');
    const loaded = [...readFileSync(entry, 'utf8').matchAll(/\b(?:require|import)\("([^"/]+)/g)]
      .map(([, name]) => name)
      .filter((name) => !isBuiltin(name));
    expect(loaded).toContain('firebase-functions');
    expect(loaded.filter((name) => !(name in dependencies))).toEqual([]);
  });

  test('loads outside the emulator', () => {
    const listExports = 'Object.keys(require(process.argv[1])).sort().join()';
    const output = execFileSync(process.execPath, ['--print', listExports, entry], {
      env: { GCLOUD_PROJECT: example.firebase.projectId, METADATA_SERVER_DETECTION: 'none' },
      encoding: 'utf8',
    });
    expect(output.trim()).toBe('api,runJob,storeEvents,sweep');
  });
});
