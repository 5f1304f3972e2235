import { buildAthlete } from '../../../dev/fakes/builders';
import { athleteFormSchema } from '../athleteForm';
import { buildThresholdFormSchema } from '../measurementForms';
import { parseNumberInput } from '../numbers';
import { parseElapsedTime } from '../periodTimes';
import { searchAthletes } from '../roster';

describe('parseNumberInput', () => {
  it.each([
    ['5.5', 'en-GB', 5.5],
    [' 5,5 ', 'en-GB', 5.5],
    ['3,000', 'en-GB', 3_000],
    ['3,000.5', 'en-GB', 3_000.5],
    ['0,500', 'en-GB', 0.5],
    ['3,000', 'de-DE', 3],
    ['3.000', 'de-DE', 3_000],
    ['5.5', 'de-DE', 5.5],
    ['3 000', 'fr-FR', 3_000],
    ['٥٫٥', 'ar-EG', 5.5],
    ['３０００', 'ja-JP', 3_000],
    ['0', 'en-GB', 0],
    ['−6', 'en-GB', -6],
  ])('reads "%s" in %s as %d', (text, locale, value) => {
    expect(parseNumberInput(text, locale)).toEqual({ ok: true, value });
  });

  it.each(['fast', '1e3', '0x10', '1,2,3', '.', 'Infinity', '5 5'])('rejects "%s"', (text) => {
    expect(parseNumberInput(text, 'en-GB').code).toBe('not-a-number');
  });

  it('treats an empty field as missing', () => {
    expect(parseNumberInput('  ', 'en-GB').code).toBe('missing');
  });
});

describe('parseElapsedTime', () => {
  it.each([
    ['12', 720_000],
    [' 12 : 30 ', 750_000],
    ['90:00', 5_400_000],
    ['1:02:03', 3_723_000],
  ])('reads "%s" as %d ms', (text, durationMs) => {
    expect(parseElapsedTime(text)).toBe(durationMs);
  });

  it.each(['', '12:60', '-1:00', '12.5'])('rejects "%s"', (text) => {
    expect(parseElapsedTime(text)).toBeNull();
  });
});

describe('athleteFormSchema', () => {
  const parseFields = (fields) =>
    athleteFormSchema.safeParse({ name: 'Tom', jerseyNumber: '', position: '', ...fields });

  it('outputs null for empty optional fields', () => {
    expect(parseFields({ position: ' ' }).data).toEqual({
      name: 'Tom',
      jerseyNumber: null,
      position: null,
    });
  });

  it('counts a character outside the basic plane once', () => {
    expect(parseFields({ name: '𠮷'.repeat(40) }).success).toBe(true);
  });

  it.each([
    { name: '   ' },
    { name: 'a'.repeat(41) },
    { jerseyNumber: '1000' },
    { jerseyNumber: '-1' },
    { jerseyNumber: '7.5' },
  ])('rejects %j', (fields) => {
    expect(parseFields(fields).success).toBe(false);
  });
});

describe('buildThresholdFormSchema', () => {
  it('converts mph to m/s', () => {
    expect(
      buildThresholdFormSchema({ units: 'imperial', locale: 'en-US' }).parse({ threshold: '12.3' }),
    ).toEqual({ threshold: 5.5 });
  });

  it('rejects a value typed in km/h', () => {
    expect(
      buildThresholdFormSchema({ units: 'metric', locale: 'en-GB' }).safeParse({
        threshold: '19.8',
      }).success,
    ).toBe(false);
  });
});

describe('searchAthletes', () => {
  const athletes = [
    buildAthlete({ name: 'Lucía Ferrer', jerseyNumber: 8 }),
    buildAthlete({ name: 'Martin Ødegaard', jerseyNumber: 0 }),
  ];

  it.each([
    [' ferrer LUCIA', 'Lucía Ferrer'],
    ['odegaard', 'Martin Ødegaard'],
    ['0', 'Martin Ødegaard'],
  ])('matches "%s" to %s', (query, name) => {
    expect(searchAthletes(athletes, query)).toMatchObject([{ name }]);
  });
});
