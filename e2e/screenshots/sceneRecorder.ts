import path from 'node:path';

import { expect, type Page, type Request } from '@playwright/test';

import { ROOT_DIRECTORY } from '../support/environment';

import type { Scene } from './scene';
import { expandPath, loadSeed, SEED_TIME } from './seed';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const TALL_VIEWPORT_HEIGHT = 1500;

/** In this order the scheme changes once, which is the expensive render. */
const VARIANTS = [
  { width: 390, height: 844, colorScheme: 'light' },
  { width: 320, height: 693, colorScheme: 'light' },
  { width: 320, height: 693, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'dark' },
] as const;

type Variant = (typeof VARIANTS)[number];

/** Captures scenes in one page, because a new browser context costs as much as a scene. */
export class SceneRecorder {
  private readonly pendingRequests = new Set<Request>();

  constructor(private readonly page: Page) {
    page.on('request', (request) => {
      // NetInfo's reachability check is a `fetch`, which is never reported as finished.
      if (['xhr', 'image'].includes(request.resourceType())) this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  /** Writes `<baseName>.<width>.<scheme>.png` for each variant. */
  async captureScene(scene: Scene, baseName: string): Promise<void> {
    await this.resetPage(scene);
    await this.openScene(scene);
    for (const variant of VARIANTS) {
      await this.applyVariant(scene, variant);
      await this.waitUntilRendered();
      const fileName = `${baseName}.${variant.width}.${variant.colorScheme}.png`;
      await this.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        animations: 'disabled',
      });
    }
  }

  private async resetPage(scene: Scene): Promise<void> {
    const { page } = this;
    const { username = 'dana' } = scene;
    const { serverUrl, sessions } = loadSeed();
    await page.context().setOffline(false);
    await page.goto('/blank');
    await page.unrouteAll();
    this.pendingRequests.clear();
    await page.clock.setSystemTime(SEED_TIME);
    await this.applyVariant(scene, VARIANTS[0]);
    await page.evaluate(
      (items) => {
        localStorage.clear();
        Object.assign(localStorage, items);
      },
      // These are the keys that dev/browser/index.ts reads.
      {
        apiUrl: serverUrl,
        ...(username && { 'secure:session': JSON.stringify(sessions[username]) }),
      },
    );
  }

  private async openScene(scene: Scene): Promise<void> {
    const { page } = this;
    await scene.setUp?.(page);
    await page.goto(expandPath(scene.path, loadSeed()));
    await page
      .locator('h1, button, [role=progressbar]')
      .filter({ visible: true })
      .first()
      .waitFor();
    if (scene.isLoading) return;
    await this.waitUntilLoaded();
    for (const runStep of scene.steps ?? []) {
      await runStep(page);
      await this.waitUntilLoaded();
    }
  }

  private async applyVariant({ isTall }: Scene, variant: Variant): Promise<void> {
    const { width, height, colorScheme } = variant;
    await this.page.setViewportSize({ width, height: isTall ? TALL_VIEWPORT_HEIGHT : height });
    await this.page.emulateMedia({ colorScheme });
  }

  private async waitUntilLoaded(): Promise<void> {
    await this.waitUntilRendered();
    await expect(this.page.locator('[role=progressbar][aria-label=Loading]')).toHaveCount(0);
    await expect.poll(() => [...this.pendingRequests].map((request) => request.url())).toEqual([]);
  }

  /** Resolves after several consecutive frames without a DOM mutation. */
  private waitUntilRendered(): Promise<void> {
    return this.page.evaluate(async () => {
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => (idleFrameCount = 0));
      observer.observe(document, { subtree: true, childList: true, attributes: true });
      while (idleFrameCount++ < 4) await new Promise(requestAnimationFrame);
      observer.disconnect();
    });
  }
}
