import type { BrowserUser } from '../support/browserUser';

const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 20 } },
];

/** Returns a function that saves the current state in dark and light mode, at both phone widths. */
export function createCapture(user: BrowserUser, directory: string) {
  const { page } = user;
  const devToolsSession = page.context().newCDPSession(page);

  return async function captureState(stateName: string, expectedText: string | RegExp, devices = PHONES) {
    await user.expectText(expectedText);
    await page.mouse.move(0, 0);
    for (const { viewport, insets } of devices) {
      await page.setViewportSize(viewport);
      await (await devToolsSession).send('Emulation.setSafeAreaInsetsOverride', { insets });
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        // Longer than any animation.
        await page.waitForTimeout(350);
        await page.screenshot({
          path: `screenshots/${directory}/${colorScheme}-${viewport.width}/${stateName}.png`,
        });
      }
    }
    await page.setViewportSize(PHONES[1].viewport);
  };
}

export function describeDevice(width: number, height: number): typeof PHONES {
  return [{ viewport: { width, height }, insets: { top: 0, bottom: 0 } }];
}
