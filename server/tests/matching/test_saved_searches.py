from datetime import timedelta
from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import delete, update

from certame.core.clock import get_now, get_today
from certame.matching.models import Match
from certame.matching.service import match_pending_notices
from certame.notices.models import Notice, NoticeStatus, SmallBusinessBenefit
from tests.alerts.factories import read_alerts
from tests.notice_factories import create_notice
from tests.responses import get_error

LINK = "https://licitanet.com.br/sessao/208069"
EBSERH = {"agency": "Ebserh", "agency_cnpj": "15126437000143"}
PIRACICABA = {"municipality": "Piracicaba", "municipality_code": "3538709"}
NITEROI = {"municipality": "Niterói", "municipality_code": "3303302", "uf": "RJ"}
WORDS = ["limpeza", "papel", "toalha", '"papel toalha"', "-pneu", "ou", "piracicaba", "merenda"]
WORDS += ["limpesa", "odonto", "89/2026", "ebserh", "de", "RJ"]

search_definitions = st.fixed_dictionaries(
    {"q": st.lists(st.sampled_from(WORDS), max_size=3).map(" ".join) | st.just(LINK)},
    optional={"is_spelling_exact": st.booleans(), "excluded_synonym": st.just(["PNAE"])},
)
FILTERS = [
    {"uf": ["SP"]},
    {"municipality": ["3538709"]},
    {"origin_municipality": "3507506", "radius_km": 100},
    {"agency_cnpj": ["15126437000143"]},
    {"agency_cnpj": ["15126437000143"], "unit_name": ["Hospital Antônio Pedro"]},
    {"modality": [8]},
    {"portal": ["BNC"]},
    {"min_value": "50000"},
    {"max_value": "50000"},
    {"deadline_to": str(get_today() + timedelta(days=20))},
    {"is_small_business_only": True},
    {"is_price_registration": False},
]


@pytest.fixture
def notices(session):
    create_notice(session, ["Papel toalha", "Pneu"], estimated_value=None)
    create_notice(session, ["Papel sulfite", "Toalha de mesa"], object="Escritório", **PIRACICABA)
    create_notice(session, ["Toalha de papel"], estimated_value=Decimal(900), portal="BNC")
    create_notice(session, number="89/2026", origin_url=LINK, modality_code=8, **PIRACICABA)
    create_notice(session, object="Gêneros do PNAE", is_price_registration=True)
    create_notice(session, object="Merenda", proposal_deadline=get_now() + timedelta(days=40))
    create_notice(session, object="Material odontológico", proposal_deadline=None, **EBSERH)
    create_notice(session, unit_name="Hospital Antônio Pedro", **EBSERH, **NITEROI)
    create_notice(session, small_business_benefit=SmallBusinessBenefit.EXCLUSIVE, **NITEROI)
    create_notice(session, status=NoticeStatus.CHALLENGED)
    create_notice(session, ["Papel toalha"], status=NoticeStatus.CLOSED, **PIRACICABA)


@pytest.fixture
def save_search(client, owner):
    def send_rule(**search):
        response = client.post("/rules", json={"search": search}, headers=owner.headers)
        assert response.status_code == 201, response.text
        return response.json()

    return send_rule


@pytest.fixture
def list_feed_ids(client, owner):
    return lambda: {
        match["notice_id"]
        for match in client.get("/matches", headers=owner.headers).json()["items"]
    }


@pytest.mark.usefixtures("notices")
@seed(1)
@settings(
    max_examples=60,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(search=search_definitions, filters=st.lists(st.sampled_from(FILTERS), max_size=2))
def test_rule_finds_exactly_the_open_results_of_its_search(
    session, services, client, owner, save_search, list_feed_ids, search, filters
):
    for values in filters:
        search = search | values
    if "min_value" in search:
        search.pop("max_value", None)
    params = search | {"status": ["open", "challenged"]}
    results = client.get("/notices", params=params, headers=owner.headers).json()["items"]

    rule = save_search(**search)
    ids_when_saved = list_feed_ids()
    session.execute(delete(Match))
    session.execute(update(Notice).values(is_match_pending=True, classification_version="test"))
    match_pending_notices(session, services.ai)
    session.commit()
    ids_when_published = list_feed_ids()
    client.delete(f"/rules/{rule['id']}", headers=owner.headers)

    assert ids_when_saved == ids_when_published == {result["id"] for result in results}


def test_notice_without_a_value_fails_the_range(session, save_search, list_feed_ids):
    create_notice(session, id="priced")
    create_notice(session, estimated_value=None)

    save_search(q="limpeza", min_value="1000")

    assert list_feed_ids() == {"priced"}


def test_city_in_the_text_is_searched(session, save_search, list_feed_ids):
    create_notice(session, id="expected", **PIRACICABA)
    create_notice(session)

    save_search(q="limpeza piracicaba")

    assert list_feed_ids() == {"expected"}


def test_link_matches_its_tender(session, save_search, list_feed_ids):
    create_notice(session, id="expected", origin_url=LINK)
    create_notice(session)

    save_search(q=LINK)

    assert list_feed_ids() == {"expected"}


def test_correction_stays_as_it_was_saved(session, services, save_search, list_feed_ids):
    create_notice(session, id="saved", object="Cadeira")
    save_search(q="nadeira")
    for _ in range(3):
        create_notice(session, object="Madeira", classification_version="test")

    match_pending_notices(session, services.ai)
    session.commit()

    assert list_feed_ids() == {"saved"}


def test_followed_agency_names_the_rule_and_raises_alerts(session, services, save_search):
    create_notice(session, status=NoticeStatus.CLOSED, **EBSERH)
    rule = save_search(agency_cnpj=["15.126.437/0001-43"])
    create_notice(session, classification_version="test", **EBSERH)
    create_notice(session, classification_version="test")

    match_pending_notices(session, services.ai)

    assert (rule["name"], rule["agency_name"]) == ("Ebserh", "Ebserh")
    assert len(read_alerts(session)) == 1


def test_match_gives_the_search_as_its_reason(session, client, owner, save_search):
    create_notice(session)
    save_search(q="limpesa botucatu")

    [match] = client.get("/matches", headers=owner.headers).json()["items"]

    assert match["reasons"] == ["Resultado da sua busca por “limpeza botucatu”"]


def test_renaming_keeps_the_search(client, owner, save_search):
    rule = save_search(agency_cnpj=["15126437000143"], uf=["SP"])
    body = {name: value for name, value in rule.items() if name != "search"} | {"name": "Saúde"}

    response = client.put(f"/rules/{rule['id']}", json=body, headers=owner.headers)

    assert response.json()["search"] == rule["search"]


def test_pausing_keeps_the_search(client, owner, save_search):
    rule = save_search(q="limpeza piracicaba", uf=["SP", "SP"], min_value="10.50")

    response = client.patch(f"/rules/{rule['id']}", json={"active": False}, headers=owner.headers)

    assert response.json()["search"] == rule["search"]


def test_stale_search_edit_is_refused(client, owner, save_search):
    rule = save_search(q="limpeza", min_value="10.50")
    status_codes = [
        client.patch(
            f"/rules/{rule['id']}",
            json={"search": {"q": text}, "previous": {"search": rule["search"]}},
            headers=owner.headers,
        ).status_code
        for text in ("pneu", "papel")
    ]

    assert status_codes == [200, 409]


def test_keyword_of_too_many_words_is_refused(client, owner):
    keyword = " ".join(map(str, range(101)))

    response = client.post("/rules", json={"keywords": [keyword]}, headers=owner.headers)

    assert get_error(response) == (422, "too_many_terms")


def test_new_keywords_make_it_an_ordinary_rule(client, owner, save_search):
    rule = save_search(q="limpeza piracicaba")

    response = client.put(
        f"/rules/{rule['id']}", json={"keywords": ["pneu"]}, headers=owner.headers
    )

    assert response.json()["search"] is None


def test_new_search_replaces_the_matches(session, client, owner, save_search, list_feed_ids):
    create_notice(session, id="tires", object="Pneus")
    create_notice(session)
    rule = save_search(q="limpeza")

    client.patch(f"/rules/{rule['id']}", json={"search": {"q": "pneu"}}, headers=owner.headers)

    assert list_feed_ids() == {"tires"}
