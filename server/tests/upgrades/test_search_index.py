from certame.core.jobs import process_batches
from certame.ingestion.rederivation import rederive_pending_notices


def count_results(client, owner, text):
    return client.get("/notices/count", params={"q": text}, headers=owner.headers).json()["count"]


def test_search_works_before_the_reindexing(owner, client):
    assert count_results(client, owner, "pneus prefeitura de botucatu") == 1


def test_reindexing_adds_the_codes_and_the_vocabulary(owner, client, services):
    process_batches(services.session_factory, rederive_pending_notices)

    assert count_results(client, owner, "pregão 04/2027") == 1
    assert count_results(client, owner, "limpeza hospitlar") == 1
