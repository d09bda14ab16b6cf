import {createCard} from './boardDriver';
import {createDocument, formatDateInDays} from './documents';
import {getButton} from './locators';

const LINES = [
  {
    description: 'Papel toalha interfolhado, fardo com 1.000 folhas',
    unit: 'Fardo',
    quantity: '100',
    unit_price: '10',
    brand: 'Aurora',
  },
  {
    description: 'Detergente neutro, galão de 5 litros',
    unit: 'Galão',
    quantity: '30',
    unit_price: '25',
    brand: 'Limpol',
  },
  {
    description: 'Lixeira com pedal, 50 litros',
    unit: 'Unidade',
    quantity: '7',
    unit_price: '50',
    brand: 'Plasvale',
  },
];

export function editSheet(account, card, edit) {
  return account.api.post(`${card.path}/sheet/edits`, edit);
}

/** A card whose one lot totals R$ 2.100,00. */
export async function createPricedCard(account) {
  const card = await createCard(account, 'Aquisição de materiais de limpeza');
  const lines = LINES.map((line, index) => ({
    ...line,
    item_number: 101 + index,
    lot: '1',
  }));
  await editSheet(account, card, {lines});
  return card;
}

/** Stores a valid federal certificate and an expired state one. */
export async function createCertificates(account) {
  await createDocument(account, {expires_at: formatDateInDays(90)});
  await createDocument(account, {
    subtype: 'state',
    title: 'Certidão estadual',
    expires_at: formatDateInDays(-3),
  });
}

export async function openDocumentsTab(app, account, card) {
  await app.open(account);
  await app.navigate('OpportunityDetail', {
    opportunityId: card.id,
    tab: 'documents',
  });
}

export function getRow(page, title) {
  return page.getByRole('button', {name: new RegExp(`^\\W*${title}`)});
}

/** Presses `label`, and returns the file that the save dialog gets, with its `content`. */
export async function saveFile({app, page}, label) {
  await getButton(page, label).click();
  await page.getByText('Arquivo salvo.').waitFor();
  const file = (await app.getDevice()).savedFiles.at(-1);
  const bytes = await page.evaluate(
    async uri => [...new Uint8Array(await (await fetch(uri)).arrayBuffer())],
    file.uri,
  );
  return {...file, content: Buffer.from(bytes)};
}
