import { expect } from '@playwright/test';
import {
  SMALL_VIEWPORT,
  TABLET_VIEWPORT,
  PREFETCHED_COLLECTIONS,
  captureState,
  captureSize,
  openScene,
  suspendRequests,
  removeCacheEntries,
  captureLoadingAndError,
  createEmptySchool,
  test,
} from './capture.js';
import { ON_DEMAND_SCENE_NAMES, PREFETCHED_SCENE_NAMES, SCREEN_SCENES } from './screenScenes.js';
import { SHEET_SCENES } from './sheetScenes.js';

for (const [name, scene] of Object.entries({ ...SCREEN_SCENES, ...SHEET_SCENES })) {
  test(`${name}: content and offline`, async ({ page, context }) => {
    if (scene.isTablet) {
      await page.setViewportSize(TABLET_VIEWPORT);
    }
    await openScene(page, scene);
    await captureState(page, `${name}.content`);
    await expect(page.getByText('Something went wrong')).toBeHidden();
    if (scene.isMain) {
      await captureSize(page, `${name}.small`, SMALL_VIEWPORT);
    }
    if (scene.hasTabletSize) {
      await captureSize(page, `${name}.tablet`, TABLET_VIEWPORT);
    }
    await context.setOffline(true);
    await captureState(page, `${name}.offline`);
  });
}

for (const name of PREFETCHED_SCENE_NAMES) {
  test(`${name}: loading and error`, async ({ page }) => {
    const { role, steps } = SCREEN_SCENES[name];
    const app = await openScene(page, { role, steps: [] });
    // A document without the app, which would otherwise write the cache entries again.
    await page.goto('/metadata.json');
    await removeCacheEntries(page, PREFETCHED_COLLECTIONS);
    const failRequests = await suspendRequests(page);
    await page.goto('/');
    for (const runStep of steps) {
      await runStep(app);
    }
    await captureLoadingAndError(app, name, failRequests);
  });
}

for (const name of ON_DEMAND_SCENE_NAMES) {
  test(`${name}: loading and error`, async ({ page }) => {
    const { role, steps } = SCREEN_SCENES[name];
    const runLastStep = steps.at(-1);
    const app = await openScene(page, { role, steps: steps.slice(0, -1) });
    const failRequests = await suspendRequests(page);
    await runLastStep(app);
    await captureLoadingAndError(app, name, failRequests);
  });
}

for (const [name, scene] of Object.entries(SCREEN_SCENES).filter(([, { hasEmptyState }]) => hasEmptyState)) {
  test(`${name}: empty`, async ({ page }) => {
    await openScene(page, scene, await createEmptySchool(scene.role));
    await captureState(page, `${name}.empty`);
  });
}
