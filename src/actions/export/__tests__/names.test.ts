import { buildAssignment, buildPeriod } from '../../../../dev/fakes/builders';
import { buildSquad, exportArchive } from './exportFixtures';

function listSamplePaths(archive) {
  return archive.paths.filter((path) => path.startsWith('samples/'));
}

describe('a name in a CSV field', () => {
  it.each(['Okafor, Amara', 'Tom "Tank" Hale', 'Sam\nReid', 'A/B\\C', 'Lucía Ferrer', '田中 芽衣'])(
    'reads back unchanged: %j',
    async (name) => {
      const archive = await exportArchive(buildSquad([name]));

      expect(archive.readColumn('summary.csv', 'Player Name')).toEqual([name]);
    },
  );

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1\n+1'])(
    'gets an apostrophe if it could be a formula: %j',
    async (name) => {
      const archive = await exportArchive(buildSquad([name]));

      expect(archive.readColumn('summary.csv', 'Player Name')).toEqual([`'${name}`]);
    },
  );

  it('is also escaped for an activity, a period and a device', async () => {
    const archive = await exportArchive({
      name: '=A1',
      periods: [buildPeriod({ name: '=B1', endAt: 10_000 })],
      assignments: [buildAssignment({ deviceName: '=C1' })],
    });

    expect(archive.readCsv('summary.csv')[1]).toMatchObject({
      'Activity Name': "'=A1",
      'Period Name': "'=B1",
      Device: "'=C1",
    });
  });
});

describe('participants', () => {
  it('keep accents and other scripts in their file names', async () => {
    const archive = await exportArchive(buildSquad(['Lucía Ferrer', '田中 芽衣']));

    expect(listSamplePaths(archive)).toEqual(['samples/Lucía-Ferrer.csv', 'samples/田中-芽衣.csv']);
  });

  it.each([
    ['are equal', ['Sam', 'Sam'], ['Sam', 'Sam-2']],
    ['differ by case', ['Sam', 'SAM'], ['Sam', 'SAM-2']],
    ['differ by normalization', ['Zo\u00EB', 'Zoe\u0308'], ['Zo\u00EB', 'Zo\u00EB-2']],
    ['differ by punctuation', ['A/B', 'A:B'], ['A-B', 'A-B-2']],
  ])('get distinct files when their names %s', async (_, names, expectedBaseNames) => {
    const archive = await exportArchive(buildSquad(names));

    expect(listSamplePaths(archive)).toEqual(
      expectedBaseNames.map((baseName) => `samples/${baseName}.csv`),
    );
  });

  it('who were deleted stay distinct and anonymous', async () => {
    const squad = buildSquad(['Amara Okafor', 'Jonas Weber']);
    const athletes = squad.athletes.map((athlete) => ({ ...athlete, deletedAt: 20_000 }));

    const archive = await exportArchive({ ...squad, athletes });

    expect(archive.readColumn('summary.csv', 'Player Name')).toEqual([
      'Deleted athlete',
      'Deleted athlete (2)',
    ]);
  });

  it("without an athlete take the device's name", async () => {
    const archive = await exportArchive({
      assignments: [buildAssignment({ athleteId: null, deviceName: 'Chest strap 7' })],
    });

    expect(archive.readCsv('summary.csv')).toMatchObject([
      { 'Player Name': 'Chest strap 7', 'Player ID': '' },
    ]);
  });
});
