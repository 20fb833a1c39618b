import type { Page } from '@playwright/test';
import { subHours } from 'date-fns';

import { expect, openTab, test } from '../support/fixtures';

const LONG_PLAN = {
  title: 'Saturday morning strength and conditioning with the whole club',
  steps: [
    {
      exercise: 'paused snatch-grip deficit deadlift with chains and straps',
      sets: 2,
      reps: 12,
      load: 327.5,
      isSupersetWithNext: true,
    },
    { exercise: 'plank', sets: 2, durationSec: 45 },
  ],
};

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

test('plans', async ({ page, signIn, captureScreen }) => {
  await signIn({ history: 'demo' });
  await openTab(page, 'Train');
  await expect(page.getByRole('button', { name: /^Repeat last workout/ })).toBeVisible();
  await page.waitForLoadState('networkidle');
  await captureScreen('train');
  await pressButtons(page, /^Lower A/);
  await captureScreen('train-plan');
  await pressButtons(page, 'Edit');
  await captureScreen('train-editor');
  await pressButtons(page, /^Squat/);
  await captureScreen('train-editor-step');
});

test('empty workout with recent lifts', async ({ page, signIn, captureScreen }) => {
  await signIn({ history: 'demo' });
  await openTab(page, 'Train');
  await page.waitForLoadState('networkidle');
  await pressButtons(page, /^Empty workout/);
  await captureScreen('workout-recent-lifts');
});

test('guided workout', async ({ page, signIn, captureScreen }) => {
  await signIn({ history: 'demo' });
  await openTab(page, 'Train');
  await page.waitForLoadState('networkidle');
  await pressButtons(page, /^Upper A/, 'Start workout');
  await captureScreen('workout-first-set');
  await pressButtons(page, 'Increase Load, kg', 'Increase Load, kg', 'Next');
  await captureScreen('workout-rest');
  await pressButtons(page, /^Edit set 1/);
  await captureScreen('workout-edit-set');
  await pressButtons(page, 'Save', 'Minimise');
  await captureScreen('workout-minimized');
  await pressButtons(page, 'Resume workout', 'Skip rest');
  await captureScreen('workout-active');
  for (let setIndex = 0; setIndex < 7; setIndex++) await pressButtons(page, 'Next', 'Skip rest');
  await pressButtons(page, 'Exercise options');
  await captureScreen('workout-menu');
  await pressButtons(page, 'Skip');
  for (let stepIndex = 0; stepIndex < 2; stepIndex++) {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await pressButtons(page, 'Exercise options', 'Skip');
  }
  await captureScreen('workout-all-done');
  await pressButtons(page, 'Finish workout');
  await expect(page.getByRole('heading', { name: /new record/ })).toBeVisible();
  await captureScreen('workout-summary');
});

test('loading, error, empty and offline', async ({ page, context, signIn, captureScreen }) => {
  await page.route('**/workout-plans', () => {});
  await signIn();
  await openTab(page, 'Train');
  await captureScreen('train-loading');
  await page.route('**/workout-plans', (route) => route.abort());
  await page.reload();
  await openTab(page, 'Train');
  await captureScreen('train-error');
  await page.unrouteAll();
  await pressButtons(page, 'Retry');
  await captureScreen('train-empty');
  await context.setOffline(true);
  await captureScreen('train-offline');
  await pressButtons(page, /^Empty workout/);
  await captureScreen('workout-empty');
});

test('long names on a narrow phone', async ({ page, createAccount, openApp, captureScreen }) => {
  await page.setViewportSize({ width: 320, height: 693 });
  const account = await createAccount();
  await account.api.post('/workout-plans', LONG_PLAN);
  await openApp(account);
  await openTab(page, 'Train');
  await captureScreen('train-narrow');
  await pressButtons(page, 'Start workout');
  await captureScreen('workout-narrow');
  await pressButtons(page, 'Next');
  await captureScreen('workout-narrow-timed');
  await pressButtons(page, 'Next');
  await captureScreen('workout-narrow-rest');
});

test('abandoned workout', async ({ page, signIn, captureScreen }) => {
  await page.clock.install({ time: subHours(Date.now(), 4) });
  await signIn({ history: 'demo' });
  await openTab(page, 'Train');
  await pressButtons(page, 'Start workout', 'Next', 'Minimise');
  await page.clock.fastForward('04:00:00');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('train-abandoned');
  await pressButtons(page, 'View');
  await captureScreen('workout-abandoned');
});
