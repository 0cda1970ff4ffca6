import { expect } from '@playwright/test';
import { By, Key } from 'selenium-webdriver';

const PATIENCE = { timeout: 30_000, intervals: [100, 250] };
const PRESSABLE =
  'button, [role=button], [role=radio], [role=checkbox], [role=tab]';

/** Runs in the page. Brings the last usable match into view. */
function usableElement(selector, name) {
  const element = [...document.querySelectorAll(selector)].findLast(
    (each) =>
      each.offsetParent &&
      each.ariaDisabled !== 'true' &&
      (each.ariaLabel ?? each.innerText).includes(name),
  );
  element?.scrollIntoView({ block: 'center' });
  return element;
}

/** A browser of any engine, driven by what she can see. Each step waits until it can be done. */
export class Driving {
  constructor(driver, appUrl) {
    this.driver = driver;
    this.appUrl = appUrl;
  }

  #use = (selector, name, act) =>
    expect(async () => {
      const element = await this.driver.executeScript(
        usableElement,
        selector,
        name,
      );
      if (!element) throw new Error(`Nothing usable is named "${name}"`);
      await act(element);
    }).toPass(PATIENCE);

  /** By way of a blank page, as a change of fragment alone would load nothing. */
  async open(path) {
    await this.driver.get('about:blank');
    await this.driver.get(new URL(path, this.appUrl).href);
  }

  /** Makes it a browser that has never been to the club. */
  async forget() {
    await this.driver.executeScript(
      'localStorage.clear(); sessionStorage.clear()',
    );
    await this.driver.manage().deleteAllCookies();
  }

  address = () => this.driver.getCurrentUrl();

  press = (name) => this.#use(PRESSABLE, name, (element) => element.click());

  sees = (text) =>
    expect
      .poll(
        () => this.driver.executeScript('return document.body.innerText'),
        PATIENCE,
      )
      .toContain(text);

  async fill(values) {
    for (const [label, value] of Object.entries(values))
      await this.#use('input, textarea', label, async (field) => {
        await field.sendKeys(Key.CONTROL, 'a');
        await field.sendKeys(value);
      });
  }

  /** WebDriver cannot work the system's picker, so that stays shut and its input is given the paths. */
  async upload(button, paths) {
    await this.driver.executeScript(() => {
      HTMLInputElement.prototype.dispatchEvent = () => true;
    });
    await this.press(button);
    await this.driver
      .findElement(By.css('input[type=file]'))
      .sendKeys(paths.join('\n'));
  }

  /** Once `count` slides have loaded, gives the name of the one in the frame. */
  async slideShown(count) {
    const slides = 'img[alt*=", photo "]';
    const loaded = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (image) => image.naturalWidth,
      ).length;
    await expect
      .poll(() => this.driver.executeScript(loaded, slides), PATIENCE)
      .toBe(count);
    return this.driver.executeScript((selector) => {
      const leftOf = (element) => element.getBoundingClientRect().left;
      return [...document.querySelectorAll(selector)].find(
        (image) =>
          Math.abs(leftOf(image) - leftOf(image.closest('[tabindex]'))) < 2,
      )?.alt;
    }, slides);
  }
}
