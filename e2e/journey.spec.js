import {
  buildPncpRecord,
  createCnpj,
  createEmailAddress,
  expect,
  test,
} from './support';
import {getCard} from './support/boardDriver';
import {fetchSeedCertificate} from './support/documents';
import {getButton, getField} from './support/locators';

const TITLE = 'Toalhas de microfibra para os hospitais';

async function moveCard(page, stageName) {
  await getButton(page, 'Mover para…').click();
  await page.getByRole('dialog').getByText(stageName, {exact: true}).click();
}

test('an analyst goes from sign-up to an award by tapping alone', async ({
  app,
  page,
  server,
}) => {
  test.slow();
  await app.open();

  await test.step('signs up and creates the organization', async () => {
    await getButton(page, 'Criar conta').click();
    await getField(page, 'Nome').fill('Marina Duarte');
    await getField(page, 'E-mail').fill(createEmailAddress());
    await getField(page, 'Senha').fill('uma senha segura');
    await getButton(page, 'Criar minha conta').click();
    await getField(page, 'Razão social').fill('Aurora Ltda');
    await getField(page, 'CNPJ').fill(createCnpj());
    await getButton(page, 'Porte').click();
    await page.getByRole('radio', {name: 'Pequeno porte'}).click();
    await getButton(page, 'Continuar').click();
  });

  await test.step('saves a rule', async () => {
    await getField(page, 'O que você vende?').fill('toalha de microfibra');
    await getButton(page, 'Salvar').click();
    await expect(page.getByText('Regra salva.')).toBeVisible();
  });

  await test.step('opens a new notice from its alert', async () => {
    await server.publishNotices([
      buildPncpRecord({
        objetoCompra: TITLE,
        arquivos: [{titulo: 'Edital', url: 'http://127.0.0.1/edital'}],
      }),
    ]);
    await server.runJobs();
    await getButton(page, /^Alertas/).click();
    await getButton(page, /Nova licitação/).click();
    await expect(page.getByRole('heading', {name: TITLE})).toBeVisible();
  });

  await test.step('reads the summary and adds the notice to the board', async () => {
    await getButton(page, 'Ler o edital').click();
    await expect(page.getByText(/Lendo o edital/)).toBeVisible();
    await server.runJobs();
    await getButton(page, 'Incluir no checklist').click();
    await expect(getButton(page, 'No quadro: Monitorando')).toBeVisible();
  });

  await test.step('writes a note', async () => {
    await page.getByRole('tab', {name: 'Notas'}).click();
    await getButton(page, 'Escrever nota').click();
    await getField(page, 'Nota').fill('Exige amostra.');
    await getButton(page, 'Salvar nota').click();
    await expect(page.getByRole('tab', {name: 'Notas 1'})).toBeVisible();
    await getButton(page, 'Voltar').click();
    await expect(page.getByRole('heading', {name: 'Alertas'})).toBeVisible();
    await getButton(page, 'Voltar').click();
  });

  await test.step('uploads a missing certificate from the checklist', async () => {
    await page.getByRole('tab', {name: 'Quadro'}).click();
    await getCard(page, 'Monitorando', TITLE).click();
    await page.getByRole('tab', {name: 'Documentos'}).click();
    // The proposal's rows move the checklist when they load.
    await expect(getButton(page, /Dados para propostas/)).toBeVisible();
    await getButton(page, /CNDT/).click();
    await app.pickFile(
      getButton(page, 'Escolher arquivo'),
      await fetchSeedCertificate(server, 'cndt'),
    );
    await expect(page.getByText('O CNPJ é de outra empresa')).toBeVisible();
    await getButton(page, 'Salvar no cofre').click();
    await expect(getButton(page, /CNDT.*Outro CNPJ/)).toBeVisible();
  });

  await test.step('submits the bid and records the award', async () => {
    await page.getByRole('tab', {name: 'Resumo'}).click();
    await moveCard(page, 'Enviada');
    await getField(page, 'Valor da proposta').fill('412.500,00');
    await getButton(page, 'Mover').click();
    await moveCard(page, 'Ganha');
    await expect(getField(page, 'Valor ganho')).toHaveValue('412.500,00');
    await getButton(page, 'Mover').click();
    await expect(getButton(page, 'Reabrir')).toBeEnabled();
  });

  await test.step('sees the award on the dashboard', async () => {
    await getButton(page, 'Voltar').click();
    await getButton(page, 'Abrir o painel').click();
    await expect(getButton(page, /Valor ganho/)).toContainText('R$ 412.500');
    await expect(getButton(page, /Taxa de vitória/)).toContainText('100%');
  });
});
