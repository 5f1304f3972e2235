import { expect, test } from '@playwright/test';
import AdmZip from 'adm-zip';
import { parse } from 'csv-parse/sync';

import { SQUAD } from '../../dev/seed/squad';
import {
  createTestAccount,
  endActivity,
  getControl,
  getText,
  pressButton,
  signIn,
  startPeriod,
  toggleSimulator,
} from '../support/browserApp';

async function replaceDeadDevice(page) {
  await toggleSimulator(page, 'LL-1046: In range');
  await pressButton(page, /Sam Reid.*Signal lost/);
  await pressButton(page, 'Replace device');
  await pressButton(page, /^LL-1049 Free/);
  await pressButton(page, 'Back');
}

async function swapAthletes(page) {
  await pressButton(page, /Amara Okafor/);
  await pressButton(page, 'Device options');
  await pressButton(page, /^Change athlete/);
  await pressButton(page, /Jonas Weber/);
  await pressButton(page, 'Swap their devices');
  await pressButton(page, 'Whole activity');
  await pressButton(page, 'Back');
}

async function downloadAndExport(page) {
  await toggleSimulator(page, 'LL-1046: In range');
  await pressButton(page, 'Download from devices');
  await pressButton(page, 'Download anyway');
  await expect(getText(page, '9 of 9')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getControl(page, 'button', 'Export file').click(),
  ]);
  return new AdmZip(await download.path());
}

test('exports each athlete with the devices that they wore after a replacement and a swap', async ({
  page,
}) => {
  await signIn(page, await createTestAccount(SQUAD));
  await pressButton(page, 'Start Activity');
  await pressButton(page, 'Start');
  await startPeriod(page, 1);
  await replaceDeadDevice(page);
  await swapAthletes(page);
  await pressButton(page, 'End Period');
  await startPeriod(page, 2);
  await endActivity(page);

  const zip = await downloadAndExport(page);

  const listDevices = (name) => {
    const entry = zip.getEntries().find(({ entryName }) => entryName.startsWith(`samples/${name}`));
    return [
      ...new Set(parse(entry.getData(), { bom: true, columns: true }).map((row) => row.Device)),
    ];
  };
  expect(['Sam', 'Amara', 'Jonas'].map(listDevices)).toEqual([
    ['LL-1046', 'LL-1049'],
    ['LL-1042'],
    ['LL-1041'],
  ]);
});
