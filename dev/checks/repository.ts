import plist from '@expo/plist';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { OFFLINE_ENVIRONMENT, ROOT_DIRECTORY } from '../scripts/environment';

/** Runs in the repository root and returns stdout. Throws on a non-zero exit status. */
export function runCommand(command: string, parameters: string[]): string {
  return execFileSync(command, parameters, {
    cwd: ROOT_DIRECTORY,
    env: { ...OFFLINE_ENVIRONMENT, CI: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

/** A relative path starts at the repository root. */
export function readText(...pathSegments: string[]): string {
  return readFileSync(path.resolve(ROOT_DIRECTORY, ...pathSegments), 'utf8');
}

export function readPropertyList(filePath: string): Record<string, unknown> {
  return plist.parse(readText(filePath)) as Record<string, unknown>;
}
