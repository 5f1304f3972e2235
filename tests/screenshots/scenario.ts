import { expect, test } from '@playwright/test';

import { SQUAD } from '../../dev/seed/squad';
import { getText } from '../support/browserApp';

const SIMULATOR_PANEL_WIDTH = 360;
const ANIMATION_DURATION_MS = 450;

/** Injected network faults, and react-native-modal's use of an API that browsers lack. */
const EXPECTED_ERROR_PATTERN = /Failed to load|firestore|BackHandler/;

const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
];

const LONG_ATHLETE_NAME = 'Maximiliana Featherstonehaugh-Olatunjiye';
export const LONG_ACTIVITY_NAME = 'Return-to-play conditioning with the under-21 reserve squad';
export const LONG_NAME_SQUAD = SQUAD.map((member) =>
  member.id === 'mei' ? { ...member, name: LONG_ATHLETE_NAME } : member,
);

/**
 * Runs `runScenario(page, captureScreen)` on each phone size in each color scheme.
 * `captureScreen(name, text)` waits for `text`, then saves screenshots/<variant>/<name>.png.
 */
export function defineScenario(title, runScenario) {
  for (const { width, height, insets } of PHONES) {
    for (const colorScheme of ['light', 'dark']) {
      const variant = `${width}x${height}-${colorScheme}`;

      test(`${title} at ${variant}`, async ({ page, context }) => {
        await page.setViewportSize({ width: width + SIMULATOR_PANEL_WIDTH, height });
        await page.emulateMedia({ colorScheme });
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

        const errors = [];
        page.on('pageerror', (error) => errors.push(error));
        page.on('console', (message) => {
          if (message.type() === 'error' && !EXPECTED_ERROR_PATTERN.test(message.text()))
            errors.push(message.text());
        });

        await runScenario(page, async (name, text) => {
          await expect(getText(page, text)).toBeVisible();
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          await page.screenshot({
            path: `screenshots/${variant}/${name}.png`,
            clip: { x: 0, y: 0, width, height },
          });
        });

        expect(errors).toEqual([]);
      });
    }
  }
}

export function setBluetoothState(page, label) {
  return page.getByLabel('Bluetooth state').selectOption({ label });
}
