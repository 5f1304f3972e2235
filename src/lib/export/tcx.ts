import XMLBuilder from 'fast-xml-builder';

import type { LiveSample } from '../../types/sample';
import { computeTotals } from '../totals';
import type { ExportData, ExportParticipant, TextChunk } from './exportData';
import { generateJoinedSamples, hasJoinedSamples } from './joinedSamples';
import { listLaps, type Lap } from './laps';
import { formatUtcTime, getElapsedSeconds, roundValue } from './values';

// In the objects below, key order is the schema's element order, and undefined omits an element.

const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const documentBuilder = new XMLBuilder({ ignoreAttributes: false, format: true });
// A trackpoint contains no user text, so it needs no entity replacement.
const trackpointBuilder = new XMLBuilder({ processEntities: false });

function sanitizeXmlText(text: string): string {
  return text.replace(NON_XML_CHARACTERS, '');
}

/** Drops the milliseconds: with them, GoldenCheetah replaces some readings by interpolation. */
function formatTcxTime(timestamp: number): string {
  return `${formatUtcTime(timestamp).slice(0, -'.000Z'.length)}Z`;
}

function buildHeartRate(hrBpm: number | null) {
  return hrBpm === null ? undefined : { Value: hrBpm };
}

function buildTrackpoint({ ts, distanceM, hrBpm, speedMs }: LiveSample) {
  return {
    Time: formatTcxTime(ts),
    DistanceMeters: distanceM ?? undefined,
    HeartRateBpm: buildHeartRate(hrBpm),
    Extensions: speedMs === null ? undefined : { 'ns3:TPX': { 'ns3:Speed': speedMs } },
  };
}

function buildLap({ periods }: ExportData, { segments }: ExportParticipant, lap: Lap) {
  const totals = computeTotals(segments, lap);
  return {
    '@_StartTime': formatTcxTime(lap.startAt),
    TotalTimeSeconds: getElapsedSeconds(lap.startAt, lap.endAt),
    // The schema requires DistanceMeters and Calories even when they were not measured.
    DistanceMeters: roundValue(totals.distanceM) ?? 0,
    MaximumSpeed: roundValue(totals.maxSpeedMs) ?? undefined,
    Calories: 0,
    MaximumHeartRateBpm: buildHeartRate(totals.maxHrBpm),
    Intensity: lap.period || periods.length === 0 ? 'Active' : 'Resting',
    TriggerMethod: 'Manual',
    Track: hasJoinedSamples(segments, lap) ? '' : undefined,
    Notes: lap.period && sanitizeXmlText(lap.period.name),
  };
}

/** The document without trackpoints: each lap that has samples contains an empty Track. */
function formatEnvelope(data: ExportData, participant: ExportParticipant, laps: Lap[]): string {
  return documentBuilder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    TrainingCenterDatabase: {
      '@_xmlns': 'http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2',
      '@_xmlns:ns3': 'http://www.garmin.com/xmlschemas/ActivityExtension/v2',
      Activities: {
        Activity: {
          // GoldenCheetah reads "Other" with distance and no position as a pool swim.
          '@_Sport': 'Running',
          Id: formatTcxTime(data.activity.startedAt),
          Lap: laps.map((lap) => buildLap(data, participant, lap)),
          Notes: sanitizeXmlText(`${data.activity.name}: ${participant.name}`),
        },
      },
    },
  });
}

export function* generateTcx(
  data: ExportData,
  participant: ExportParticipant,
): Generator<TextChunk> {
  const laps = listLaps(data);
  const lapsWithTrack = laps.filter((lap) => hasJoinedSamples(participant.segments, lap));
  // XMLBuilder cannot stream, so each lap's trackpoints are inserted before its closing Track tag.
  const envelopeParts = formatEnvelope(data, participant, laps).split(/(?=<\/Track>)/);

  for (const [index, text] of envelopeParts.entries()) {
    yield { text, sampleCount: 0 };
    const lap = lapsWithTrack[index];
    if (!lap) return;
    for (const { samples } of generateJoinedSamples(participant.segments, lap)) {
      const trackpoints = trackpointBuilder.build({ Trackpoint: samples.map(buildTrackpoint) });
      yield { text: `${trackpoints}\n`, sampleCount: samples.length };
    }
  }
}
