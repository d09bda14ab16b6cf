import pytest

from certame.summaries import page_search
from dev.pdf import build_pdf
from tests.notice_factories import create_notice
from tests.summaries.test_summaries import build_attachment, run_jobs

PAGES = [
    "9.4.1. As certidões serão conferidas no local, conforme a Lei 14.133.",
    "10.2. A multa por atraso é de 2%. O local de\nentrega é o almoxarifado.",
    f"O local da sessão é o portal. {'O edital vincula as partes. ' * 10}A entrega é parcelada.",
]


@pytest.fixture
def search(client, session, services, owner):
    notice = create_notice(session, attachments=[build_attachment(services, build_pdf(PAGES))])
    path = f"/notices/{notice.id}/summary"
    client.post(path, headers=owner.headers)
    run_jobs(services)
    return lambda query: client.get(
        f"{path}/search", params={"q": query}, headers=owner.headers
    ).json()


@pytest.mark.parametrize(
    ("query", "expected_pages"),
    [
        ("CERTIDAO", [1]),
        ("almox", [2]),
        ("local de entrega", [2]),
        ("entrega", [2, 3]),
        ("9.4", [1]),
        ("lei 14133", [1]),
        ("reajuste", []),
        ("%(", []),
    ],
)
def test_search_finds_the_pages_that_have_the_words_together(search, query, expected_pages):
    assert [hit["page"]["page"] for hit in search(query)["hits"]] == expected_pages


def test_hit_highlights_the_words_as_they_are_written(search):
    [hit] = search("sessao portal")["hits"]

    words = [hit["text"][span["start"] : span["end"]] for span in hit["highlights"]]
    assert words == ["sessão", "portal"]


def test_pages_over_the_limit_are_counted(search, monkeypatch):
    monkeypatch.setattr(page_search, "MAX_HIT_COUNT", 1)

    result = search("local")

    assert (len(result["hits"]), result["page_count"]) == (1, 3)
