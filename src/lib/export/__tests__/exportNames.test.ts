import fc from 'fast-check';

import { buildActivity } from '../../../../dev/fakes/builders';
import { buildActivityBaseName, buildBaseName, createNameDeduplicator } from '../exportNames';

const PARAMETERS = { seed: 5, numRuns: 300 };

function deduplicateNames(names) {
  return names.map(createNameDeduplicator(names, (name, number) => `${name}-${number}`));
}

describe('buildBaseName', () => {
  it.each([
    ['../../etc/passwd', 'etc-passwd'],
    ['C:\\Users\\Sam', 'C-Users-Sam'],
    ['=Sam "Jr."', 'Sam-Jr'],
    ['80% effort #2?', '80-effort-2'],
    ['.hidden. ', 'hidden'],
    ['Sam\u202Evsc', 'Sam-vsc'],
  ])('removes the unsafe characters of %j', (name, expectedBaseName) => {
    expect(buildBaseName(name)).toBe(expectedBaseName);
  });

  it.each(['Łukasz', 'Ολυμπία', 'نور', 'प्रिया', '김민재'])('keeps the letters of %s', (name) => {
    expect(buildBaseName(name)).toBe(name);
  });

  it.each(['Con', 'nul', 'AUX', 'COM1', 'lpt²'])('alters %s, which Windows reserves', (name) => {
    expect(buildBaseName(name)).toBe(`${name}_`);
  });

  it.each(['...', '⚽️', '///'])('falls back for %s, which has no letter or digit', (name) => {
    expect(buildBaseName(name)).toBe('Unnamed');
  });

  it('returns no ASCII character other than letters, digits, hyphen and underscore', () => {
    const nameArbitrary = fc.oneof(
      fc.string({ unit: 'binary-ascii' }),
      fc.string({ unit: 'binary' }),
    );

    fc.assert(
      fc.property(nameArbitrary, (name) => {
        expect(buildBaseName(name)).toMatch(/^[\w\-\P{ASCII}]+$/u);
      }),
      PARAMETERS,
    );
  });
});

describe('buildActivityBaseName', () => {
  it.each(['𠮷', '뷁', 'ệ'])('keeps a file name of 60 times %s within 255 bytes', (letter) => {
    const baseName = buildActivityBaseName(buildActivity({ name: letter.repeat(60) }));

    expect(Buffer.byteLength(`${baseName}-summary.csv`.normalize('NFD'))).toBeLessThanOrEqual(255);
  });
});

describe('createNameDeduplicator', () => {
  it('numbers repeated names from 2', () => {
    expect(deduplicateNames(['Sam', 'Sam', 'Sam'])).toEqual(['Sam', 'Sam-2', 'Sam-3']);
  });

  it('skips a number that would take a later name', () => {
    expect(deduplicateNames(['Sam', 'Sam', 'sam-2'])).toEqual(['Sam', 'Sam-3', 'sam-2']);
  });

  it('compares with full case folding', () => {
    expect(deduplicateNames(['Weiß', 'WEISS'])).toEqual(['Weiß', 'WEISS-2']);
  });
});
