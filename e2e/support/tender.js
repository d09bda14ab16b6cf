import {buildPncpRecord} from './factories';

/** Publishes a notice that has a tender document, and returns its id. */
export async function publishTender(server) {
  const record = buildPncpRecord({
    objetoCompra: 'Aquisição de materiais de limpeza e higiene',
    arquivos: [{titulo: 'Edital', url: 'http://127.0.0.1/edital'}],
  });
  await server.publishNotices([record]);
  return record.numeroControlePNCP;
}

export async function publishSummarizedTender(server, account) {
  const noticeId = await publishTender(server);
  await account.api.post(`/notices/${noticeId}/summary`);
  await server.runJobs();
  return noticeId;
}
