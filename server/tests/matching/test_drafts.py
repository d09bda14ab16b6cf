import pytest

from certame.accounts.models import Language, User

RULE_FIELDS = ("cnae_codes", "keywords", "excluded_keywords")


@pytest.fixture
def fetch_draft(client, owner):
    return lambda **body: client.post("/rules/draft", json=body, headers=owner.headers).json()


@pytest.fixture
def save_draft(fetch_draft, post_rule):
    def save_draft(**body):
        draft = fetch_draft(**body)
        return post_rule(**{name: draft[name] for name in RULE_FIELDS}).json()

    return save_draft


@pytest.mark.parametrize(
    ("text", "object_text"),
    [
        ("pneus e baterias", "Aquisição de câmaras de ar"),
        ("padaria", "Fornecimento de pães"),
        ("vendo agua mineral", "Aquisição de água mineral"),
        ("detetização", "Serviços de desratização"),
    ],
)
def test_typed_words_give_a_rule_that_alerts(
    add_tender, save_draft, fetch_scores, text, object_text
):
    add_tender("trade", object_text)
    add_tender("other", "Aquisição de notebooks")

    save_draft(text=text)

    assert fetch_scores() == {"trade": 100}


@pytest.mark.parametrize(
    "body", [{"trade_ids": ["tires"]}, {"cnae_codes": ["4530705"]}, {"keywords": ["pneus"]}]
)
def test_draft_starts_from_a_trade_a_code_or_a_rule(fetch_draft, body):
    draft = fetch_draft(**body)

    assert [trade["id"] for trade in draft["trades"]] == ["tires"]
    assert "4530705" in draft["cnae_codes"]
    assert draft["keywords"] == [" ou ".join(draft["words"])]


@pytest.mark.parametrize(
    "body",
    [
        {"text": "pneus, exceto recapagem"},
        {"text": "pneus -recapagem"},
        {"text": "pneus, não faço recapagem"},
        {"keywords": ["pneus", "-recapagem"]},
        {"keywords": ["pneus -recapagem"]},
    ],
)
def test_negation_becomes_an_exclusion(fetch_draft, body):
    draft = fetch_draft(**body)

    assert (draft["excluded_keywords"], draft["unknown_words"]) == (["recapagem"], [])


def test_word_of_no_trade_is_reported_and_kept(fetch_draft):
    draft = fetch_draft(text="zorbex")

    assert (draft["unknown_words"], draft["keywords"]) == (["zorbex"], ["zorbex"])


def test_trades_are_named_in_the_language_of_the_reader(client, session, owner):
    session.get(User, owner.user_id).language = Language.ENGLISH

    trades = client.get("/trades", headers=owner.headers).json()["items"]

    assert "Air conditioners" in [trade["name"] for trade in trades]


def test_drafted_rule_is_complete_and_named_after_its_trade(fetch_draft, save_draft):
    [trade] = fetch_draft(text="pneus")["trades"]

    rule = save_draft(text="pneus")

    assert (rule["name"], rule["trade_ids"]) == (trade["name"], ["tires"])
    assert not rule["is_incomplete"]


@pytest.mark.parametrize(
    "terms",
    [
        {"keywords": ["pneus"]},
        {"cnae_codes": ["4530705"]},
        {"cnae_codes": ["4530705"], "keywords": ["pneu", "câmara de ar", "protetor"]},
    ],
)
def test_rule_without_the_terms_of_its_trade_is_incomplete(post_rule, terms):
    assert post_rule(**terms).json()["is_incomplete"]


def test_rule_of_no_trade_is_not_incomplete(post_rule):
    assert not post_rule(keywords=["zorbex"]).json()["is_incomplete"]


@pytest.mark.parametrize(("name", "expected_name"), [(None, "Baterias"), ("Loja", "Loja")])
def test_only_an_automatic_name_follows_the_keywords(client, owner, post_rule, name, expected_name):
    rule = post_rule(name=name, keywords=["pneus"]).json()
    body = {"name": rule["name"], "keywords": ["baterias"]}

    response = client.put(f"/rules/{rule['id']}", json=body, headers=owner.headers)

    assert response.json()["name"] == expected_name
