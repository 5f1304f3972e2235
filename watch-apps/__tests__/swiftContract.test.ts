import { readFileSync } from 'node:fs';

import { PALETTES } from '../../src/theme/palette';
import { WATCH_SNAPSHOT_VERSION, watchSnapshotSchema } from '../../src/types/watchSnapshot';

// CI has no Swift compiler, so these tests compare the source text with the TypeScript values.
const snapshotSource = readFileSync('watch-apps/watchos/Snapshot.swift', 'utf8');
const themeSource = readFileSync('watch-apps/watchos/Theme.swift', 'utf8');

/** Expands a Swift type name into the JSON structure that it decodes. */
function describeSwiftType(name) {
  if (name.endsWith('?')) return { optional: describeSwiftType(name.slice(0, -1)) };
  if (name.startsWith('[')) return { array: describeSwiftType(name.slice(1, -1)) };

  const [, keyword, body] = snapshotSource.match(`(struct|enum) ${name}: .*\\{([^}]*)`) ?? [];
  if (!keyword) return name;
  if (keyword === 'enum') return body.match(/case (.*)/)[1].split(', ');
  const properties = [...body.matchAll(/^ {2}let (\w+): (.*)$/gm)];
  return Object.fromEntries(properties.map(([, key, type]) => [key, describeSwiftType(type)]));
}

function describeSchema(schema) {
  if (schema.type === 'optional') return { optional: describeSchema(schema.unwrap()) };
  if (schema.type === 'array') return { array: describeSchema(schema.element) };
  if (schema.type === 'enum') return expect.arrayContaining(schema.options);
  if (schema.type === 'string') return 'String';
  if (schema.type !== 'object') return schema.safeParse(0.5).success ? 'Double' : 'Int';
  const properties = Object.entries(schema.shape);
  return Object.fromEntries(properties.map(([key, value]) => [key, describeSchema(value)]));
}

it('decodes every field of the snapshot schema with a matching type', () => {
  expect(describeSwiftType('Snapshot')).toEqual(describeSchema(watchSnapshotSchema));
});

it('supports the version that the phone sends', () => {
  expect(snapshotSource).toContain(`supportedVersion = ${WATCH_SNAPSHOT_VERSION}\n`);
});

it('uses the colors of the dark palette', () => {
  const colors = [...themeSource.matchAll(/let (\w+) = makeColor\(0x(\w+)\)/g)];

  expect(colors).not.toHaveLength(0);
  expect(PALETTES.dark).toMatchObject(
    Object.fromEntries(colors.map(([, role, rgb]) => [role, `#${rgb}`])),
  );
});
