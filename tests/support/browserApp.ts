import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { TEST_PASSWORD } from '../../dev/fakes/fakeAuth';
import { createEmulatorAccount } from '../../dev/seed/emulatorAccounts';
import { SQUAD_UID_PREFIX } from '../../dev/seed/squad';

/** A new emulator account. With a squad it also gets mapped devices and past activities. */
export async function createTestAccount(squad = []) {
  const suffix = randomUUID().slice(0, 8);
  const uid = `${squad.length > 0 ? SQUAD_UID_PREFIX : 'empty'}-${suffix}`;
  const account = { uid, email: `coach-${suffix}@example.com`, squad };
  await createEmulatorAccount(account);
  return account;
}

/** Matches the top-most control: a dialog comes after the screen under it. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last();
}

export function getText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function pressButton(page, name) {
  return getControl(page, 'button', name).click();
}

export function selectTab(page, name) {
  return getControl(page, 'tab', name).click();
}

export function enterText(page, label, text) {
  return getControl(page, 'textbox', label).fill(text);
}

export function toggleSimulator(page, label) {
  return getControl(page, 'switch', label).click();
}

export async function signIn(page, { email }) {
  await page.goto('/');
  await enterText(page, 'E-mail', email);
  await enterText(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(getControl(page, 'heading', 'Home')).toBeVisible();
}

/** Waits until the open period is long enough to be kept. */
export async function startPeriod(page, index) {
  await pressButton(page, 'Start Period');
  await expect(
    getControl(page, 'button', new RegExp(`^Period ${index} .* 00:(0[2-9]|[1-5])`, 'i')),
  ).toBeVisible();
}

export async function endActivity(page) {
  await pressButton(page, 'End activity');
  await pressButton(page, 'End and save');
}
