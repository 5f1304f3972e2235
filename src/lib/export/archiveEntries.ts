import { listSegmentSamples } from '../segments';
import type { ExportData, TextChunk } from './exportData';
import { formatManifest, getParticipantPaths, type ExportMetadata } from './manifest';
import { formatPeriodsCsv } from './periodsCsv';
import { generateSamplesCsv } from './samplesCsv';
import { generateSummaryCsv } from './summaryCsv';
import { generateTcx } from './tcx';

interface ArchiveEntry {
  path: string;
  /** Text that depends on samples is generated during iteration. */
  chunks: Iterable<TextChunk>;
}

export function listArchiveEntries(data: ExportData, metadata: ExportMetadata): ArchiveEntry[] {
  return [
    { path: 'summary.csv', chunks: generateSummaryCsv(data) },
    { path: 'periods.csv', chunks: [{ text: formatPeriodsCsv(data.periods), sampleCount: 0 }] },
    ...data.participants.flatMap((participant) => {
      const paths = getParticipantPaths(participant);
      return [
        { path: paths.samples, chunks: generateSamplesCsv(data, participant) },
        { path: paths.tcx, chunks: generateTcx(data, participant) },
      ];
    }),
    { path: 'manifest.json', chunks: [{ text: formatManifest(data, metadata), sampleCount: 0 }] },
  ];
}

/** Counts each sample twice, for its CSV row and its trackpoint. Excludes closing samples. */
export function countArchiveSamples({ participants }: ExportData): number {
  return participants
    .flatMap(({ segments }) => segments)
    .reduce((count, segment) => count + 2 * listSegmentSamples(segment, segment).length, 0);
}
