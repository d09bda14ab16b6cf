import {expect} from '@playwright/test';

export function waitForText(page, text) {
  return expect(page.getByText(text).last()).toBeVisible();
}

export function scrollToText(page, text) {
  return page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView());
}
