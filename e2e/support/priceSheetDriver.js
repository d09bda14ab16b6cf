import {expect} from '@playwright/test';

import {buildPncpRecord} from './factories';
import {getButton, getField} from './locators';
import {publishNotices} from './serverDriver';

/** `rows` are `[description, quantity, unit, estimate]`. Returns the notice's id. */
async function publishItems(title, rows) {
  const record = buildPncpRecord({
    objetoCompra: title,
    valorTotalEstimado: rows.reduce((sum, row) => sum + row[1] * row[3], 0),
    itens: rows.map(([descricao, quantidade, unidadeMedida, estimate]) => ({
      descricao,
      quantidade,
      unidadeMedida,
      valorUnitarioEstimado: estimate,
      valorTotal: quantidade * estimate,
    })),
  });
  await publishNotices([record]);
  return record.numeroControlePNCP;
}

/** Adds a tender with the items in `rows` to the board, and applies `edit` to its sheet. */
export async function createSheetCard(account, title, rows, edit) {
  const {data: card} = await account.api.post('/opportunities', {
    notice_id: await publishItems(title, rows),
  });
  const path = `/opportunities/${card.id}`;
  if (edit) {
    await account.api.post(`${path}/sheet/edits`, edit);
  }
  return {...card, path};
}

export async function openSheet(app, page, card) {
  await app.navigate('OpportunityDetail', {
    opportunityId: card.id,
    tab: 'items',
  });
  await expect(getLine(page, 1)).toBeVisible();
}

export function getLine(page, itemNumber) {
  return getButton(page, new RegExp(`^Item ${itemNumber} ·`));
}

export async function chooseSheetOption(page, name) {
  await getButton(page, 'Opções da planilha').click();
  await getButton(page.getByRole('dialog'), name).click();
}

/** Fills fields by their labels. */
export async function fillFields(scope, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(scope, label).fill(text);
  }
}

export async function submitDialog(page, name, textsByLabel = {}) {
  const dialog = page.getByRole('dialog').filter({has: getButton(page, name)});
  await fillFields(dialog, textsByLabel);
  await getButton(dialog, name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
