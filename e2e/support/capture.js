import path from 'node:path';

import {ROOT_DIRECTORY} from '../../dev/scripts/processes';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const LARGE_PHONE = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
};
const SMALL_PHONE = {
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
};
const IDLE_FRAME_COUNT = 12;
const MAX_FRAME_COUNT = 60;

/** Waits until the DOM stops changing. A shimmer never stops, hence the limit. */
function waitForIdleDom(page) {
  return page.evaluate(
    async ({idleFrameCount, maxFrameCount}) => {
      let frameIndex = 0;
      let lastChangeIndex = 0;
      const observer = new MutationObserver(() => {
        lastChangeIndex = frameIndex;
      });
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      while (
        frameIndex < Math.min(lastChangeIndex + idleFrameCount, maxFrameCount)
      ) {
        await new Promise(requestAnimationFrame);
        frameIndex += 1;
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    {idleFrameCount: IDLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT},
  );
}

/**
 * Returns `capture(name)`, which saves the current state in both sizes and color
 * schemes as screenshots/<area>/<name>-<width>-<scheme>.png.
 */
export async function createCapture(page, area) {
  const session = await page.context().newCDPSession(page);

  async function emulatePhone({viewport, insets}) {
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize(viewport);
  }

  await emulatePhone(LARGE_PHONE);

  return async function capture(name) {
    for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
      await emulatePhone(phone);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({colorScheme});
        await waitForIdleDom(page);
        const fileName = `${name}-${phone.viewport.width}-${colorScheme}.png`;
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, area, fileName),
        });
      }
    }
    await emulatePhone(LARGE_PHONE);
    await waitForIdleDom(page);
  };
}
