/** The exported app in a Chromium page. It needs no test runner, so benchmarks use it too. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { expect, type Page, type Route } from '@playwright/test';
import express from 'express';
import type { PageSettings } from '@/dev/pageSettings';
import type { Credentials } from '@/domain/auth';
import { EXPORT_DIR } from './browserExport';

export async function serveApp() {
  const server = express().use(express.static(EXPORT_DIR)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Takes effect from the page's next load. */
export function addPageSettings(page: Page, settings: PageSettings) {
  return page.context().addInitScript((added) => {
    window.kegarooSettings = { ...window.kegarooSettings, ...added };
  }, settings);
}

export async function submitSignIn(page: Page, { email, password }: Credentials) {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

/** Opens the app if need be, and ends on Today. */
export async function signIn(page: Page, driver: Credentials) {
  await submitSignIn(page, driver);
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(shown(page, 'Getting your runs')).toHaveCount(0);
}

/** Aeroplane mode. The app's own files still load, as they do on a phone, so a reload works. */
export function createSignal(page: Page, appUrl: string) {
  const context = page.context();
  const fromPhone = (route: Route) => {
    const file = new URL(route.request().url()).pathname.slice(1) || 'index.html';
    return route.fulfill({ path: `${EXPORT_DIR}/${decodeURIComponent(file)}` });
  };
  return {
    async cut() {
      // Chromium takes a page that came from no address for a public one, and asks first.
      await context.grantPermissions(['local-network-access']);
      await context.route(`${appUrl}/**`, fromPhone);
      await context.setOffline(true);
    },
    restore: () => context.setOffline(false),
  };
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

/** Text on the screen in front. Those beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const syncPill = (page: Page) => button(page, /^Sync status/);

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** From Today. */
export const openRun = (page: Page, run: { name: string }) =>
  page.getByRole('button').getByText(run.name, { exact: true }).click();

/** From Run Detail. */
export const openStop = (page: Page, { venue }: { venue: { name: string } }) =>
  page.getByRole('button', { name: `. ${venue.name}` }).click();
