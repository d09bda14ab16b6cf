import {expect} from '@playwright/test';

import {buildPncpRecord, formatPncpTime} from './factories';
import {publishNotices} from './serverDriver';

async function publishAndAddCard(account, recordFields) {
  const record = buildPncpRecord(recordFields);
  await publishNotices([record]);
  const {data} = await account.api.post('/opportunities', {
    notice_id: record.numeroControlePNCP,
  });
  return {...data, record, path: `/opportunities/${data.id}`};
}

/** Publishes a notice, adds it to the board and applies `move` to its card. */
export async function createCard(account, title, move) {
  const card = await publishAndAddCard(account, {objetoCompra: title});
  if (move) {
    await account.api.post(`${card.path}/moves`, move);
  }
  return card;
}

/** `deadlineOffset` is the time from now, such as `{hours: 20}`. */
export function createCardWithDeadline(account, deadlineOffset) {
  return publishAndAddCard(account, {
    dataEncerramentoProposta: formatPncpTime(deadlineOffset),
  });
}

export async function openBoard(app, account, stage) {
  await app.open(account);
  await app.navigate('Home', {screen: 'Board', params: {stage}});
}

export function getColumn(page, stageName) {
  return page.getByRole('region', {name: `Coluna ${stageName}`});
}

export function getCard(page, stageName, title = /R\$/) {
  return getColumn(page, stageName).getByRole('button', {name: title}).first();
}

export function getChip(page, stageName) {
  return page.getByRole('tab', {name: stageName});
}

export async function movePointerTo(page, locator) {
  const {x, y, width, height} = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, {steps: 8});
}

export async function liftCard(page, card) {
  await expect(card).toBeInViewport({ratio: 1});
  await card.hover();
  await page.mouse.down();
  await expect(page.getByTestId('lifted-card')).toBeVisible();
}

export async function dropCard(page, stageName) {
  await expect(page.getByTestId('lifted-card')).toContainText(
    `Mover para ${stageName}`,
  );
  await page.mouse.up();
}

export async function dragToChip(page, card, stageName) {
  await liftCard(page, card);
  await movePointerTo(page, getChip(page, stageName));
  await dropCard(page, stageName);
}

/** Drags to the part of the next column that shows beside the current one. */
export async function dragToNextColumn(page, card, stageName) {
  await liftCard(page, card);
  const {x, y} = await getColumn(page, stageName).boundingBox();
  await page.mouse.move(x + 8, y + 160, {steps: 8});
  await dropCard(page, stageName);
}
