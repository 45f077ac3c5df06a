import { test as baseTest } from '@playwright/test';

import { SceneRecorder } from './sceneRecorder';
import { ACCOUNT_SCENES } from './scenes/account';
import { CLIENT_SCENES } from './scenes/client';
import { LINK_SCENES } from './scenes/link';
import { LISTING_SCENES } from './scenes/listing';
import { MANAGE_SCENES } from './scenes/manage';
import { OPERATOR_SCENES } from './scenes/operator';
import { SHOWING_SCENES } from './scenes/showing';
import { STATE_SCENES } from './scenes/state';
import { TOUR_SCENES } from './scenes/tour';
import { WRITE_SCENES } from './scenes/write';

const SCENES_BY_GROUP = {
  showing: SHOWING_SCENES,
  listing: LISTING_SCENES,
  tour: TOUR_SCENES,
  manage: MANAGE_SCENES,
  client: CLIENT_SCENES,
  account: ACCOUNT_SCENES,
  operator: OPERATOR_SCENES,
  link: LINK_SCENES,
  state: STATE_SCENES,
  // Last, because these scenes change the data that the others show.
  write: WRITE_SCENES,
};

const test = baseTest.extend<object, { recorder: SceneRecorder }>({
  recorder: [
    async ({ browser }, provide, { project }) => {
      const { baseURL, locale, timezoneId } = project.use;
      const page = await browser.newPage({ baseURL, locale, timezoneId, reducedMotion: 'reduce' });
      await provide(new SceneRecorder(page));
    },
    { scope: 'worker' },
  ],
});

for (const [groupName, scenes] of Object.entries(SCENES_BY_GROUP)) {
  test.describe(() => {
    // A write scene can show the result of the previous one, so that group runs in order.
    test.describe.configure({ mode: scenes === WRITE_SCENES ? 'default' : 'parallel' });
    for (const scene of scenes) {
      const baseName = `${groupName}-${scene.name}`;
      test(baseName, ({ recorder }) => recorder.captureScene(scene, baseName));
    }
  });
}
