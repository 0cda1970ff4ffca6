import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };

// A test goes on in the last of each.
const DEVICES = { desktop: DESKTOP, phone: PHONE };
const THEMES = ['light', 'dark'];

const nextFrame = () => new Promise(requestAnimationFrame);

async function violationsOn(page) {
  // Legacy mode spares a second page for each run, and misses only cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** One person's browser, driven by what she can see. */
export class Browsing {
  constructor(page) {
    this.page = page;
  }

  find = (role, name) =>
    this.page.getByRole(role, { name, exact: typeof name === 'string' });
  button = (name) => this.find('button', name);
  field = (label) =>
    this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  text = (text) => this.page.getByText(text).filter({ visible: true });

  press = (name) => this.button(name).last().click();
  choose = (name) => this.find('radio', name).click();
  openTab = (name) => this.find('tab', new RegExp(`^${name}`)).click();
  sees = (text) => expect(this.text(text).first()).toBeVisible();
  doesNotSee = (text) => expect(this.text(text)).toHaveCount(0);

  async fill(values) {
    for (const [label, value] of Object.entries(values)) {
      await this.field(label).fill(value);
    }
  }

  clipboard = () => this.page.evaluate(() => navigator.clipboard.readText());

  /** Presses a button that opens her mail app, and gives what it was opened with. */
  async mailFrom(name) {
    await this.page.evaluate(() => {
      window.open = (address) => (window.mailed = address);
    });
    await this.press(name);
    const { pathname, searchParams } = new URL(
      await (await this.page.waitForFunction(() => window.mailed)).jsonValue(),
    );
    await this.page.evaluate(() => delete window.mailed);
    const text = searchParams.get('body');
    return { to: pathname, text, link: text.split('\n').at(-1) };
  }

  /** Another tab of the same browser. */
  async newTab(path) {
    const page = await this.page.context().newPage();
    await page.goto(path);
    return new Browsing(page);
  }

  /** Taps twice where a button is, whatever is there by the second tap. */
  async doubleTap(name, gapMs) {
    const button = this.button(name).last();
    await button.click({ trial: true });
    const { x, y, width, height } = await button.boundingBox();
    const tap = () => this.page.mouse.click(x + width / 2, y + height / 2);
    await tap();
    await this.page.waitForTimeout(gapMs);
    await tap();
  }

  /** The server acts on the next POST to `path`, but its reply never arrives. */
  async loseNextReply(path) {
    let isLost = false;
    await this.page.route(
      ({ pathname }) => pathname === path,
      async (route) => {
        if (isLost || route.request().method() !== 'POST')
          return route.fallback();
        isLost = true;
        await route.fetch();
        await route.abort();
      },
    );
  }

  /** Presses a button that opens the file picker, and chooses `files`. */
  async upload(button, files) {
    const picker = this.page.waitForEvent('filechooser');
    await this.button(button).first().click();
    await (await picker).setFiles(files);
  }

  /** Waits for a picture to have really loaded, and gives its width. */
  async pictureWidth(name) {
    const widthOf = () =>
      this.find('img', name)
        .last()
        .evaluate((image) => image.naturalWidth);
    await expect.poll(widthOf).toBeGreaterThan(0);
    return widthOf();
  }

  /** Runs axe in both themes and widths. SCREENSHOTS names a folder for pictures. */
  async audit(name) {
    const { page } = this;
    await page.mouse.move(0, 0);
    for (const [device, viewport] of Object.entries(DEVICES)) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(200);
      for (const colorScheme of THEMES) {
        await page.emulateMedia({ colorScheme });
        // The page hears of the theme in one frame, and draws it in the next.
        await page.evaluate(nextFrame);
        await page.evaluate(nextFrame);
        const look = `${name}.${device}.${colorScheme}`;
        if (process.env.SCREENSHOTS) {
          await page.screenshot({
            path: `${process.env.SCREENSHOTS}/${look}.png`,
          });
        }
        expect.soft(await violationsOn(page), look).toEqual([]);
      }
    }
  }
}
