from certame.classification.classifier import classify_notice
from certame.classification.item_lexicon import load_item_fields
from certame.classification.phrase_table import build_phrase_key
from certame.classification.taxonomy import (
    expand_phrases,
    find_sector_for_code,
    get_sector_name,
    load_grammar,
    load_sectors,
)
from certame.classification.trade_lexicon import load_trade_fields
from certame.core.text import normalize_tokens
from certame.reference.cnae import get_cnae_name

SECTORS = load_sectors().values()


def test_every_code_is_a_cnae_subclass():
    codes = {code for sector in SECTORS for code in sector.codes + sector.secondary_codes}

    assert [code for code in codes if get_cnae_name(code) is None] == []


def test_every_sector_has_a_code():
    assert [sector.id for sector in SECTORS if not sector.codes + sector.secondary_codes] == []


def test_no_sector_has_a_code_as_both_own_and_secondary():
    assert [s.id for s in SECTORS if set(s.codes) & set(s.secondary_codes)] == []


def test_every_suggested_code_is_a_code_of_its_sector():
    assert [s.id for s in SECTORS if set(s.suggested_codes) - {*s.codes, *s.secondary_codes}] == []


def test_every_included_id_is_a_sector():
    included_ids = {sector_id for sector in SECTORS for sector_id in sector.includes}

    assert included_ids - load_sectors().keys() == set()


def test_every_kind_is_known():
    assert {sector.kind for sector in SECTORS} == {"goods", "service", "works"}


def test_every_redirect_has_a_known_name():
    names = {name for sector in SECTORS for name in sector.redirects}

    assert names == {
        "rent",
        "maintain",
        "install",
        "build",
        "service",
        "material",
        "equipment",
        "part",
    }


def test_every_target_is_a_sector():
    tables = [load_grammar()["default_sectors"]]
    tables += [table for sector in SECTORS for table in (sector.redirects, sector.complements)]
    targets = {target for table in tables for value in table.values() for target in value.split()}

    assert targets - load_sectors().keys() == set()


def test_every_complement_is_a_sector_or_a_domain():
    names = {name for sector in SECTORS for name in sector.complements}

    assert names - load_sectors().keys() - {sector.domain for sector in SECTORS} == set()


def test_every_suggested_keyword_is_classified_into_its_sector():
    misclassified = [
        (sector.id, keyword)
        for sector in SECTORS
        for keyword in sector.keywords
        if sector.id not in classify_notice(keyword).sectors
    ]

    assert misclassified == []


def test_alternatives_expand_into_phrases():
    assert expand_phrases("papel (A4|sulfite|),\n  caneta") == (
        "papel A4",
        "papel sulfite",
        "papel",
        "caneta",
    )


def test_sector_is_named_in_both_languages():
    assert [get_sector_name("tires", language) for language in ("pt-BR", "en")] == [
        "Pneus",
        "Tires",
    ]


def test_sector_of_an_older_taxonomy_has_no_name():
    assert get_sector_name("removed_sector") is None


def test_code_is_explained_by_the_sector_whose_own_trade_it_is():
    sector_ids = ["removed_sector", "medical_supplies", "medicines"]

    assert find_sector_for_code(sector_ids, "4644301") == "medicines"


def test_every_sector_has_trade_names():
    assert load_trade_fields().keys() == load_sectors().keys()


def test_every_qualified_or_absorbed_name_is_a_sector_or_a_domain():
    fields = load_item_fields().values()
    names = " ".join(entry.get(key, "") for entry in fields for key in ("qualified", "absorbs"))

    assert set(names.split()) - load_sectors().keys() - {s.domain for s in SECTORS} == set()


def test_no_item_name_shrinks_to_a_vaguer_one():
    # The tokenizer drops filler words, so "peça original" would classify every "peça".
    shrunk_names = [
        name
        for fields in load_item_fields().values()
        for name in expand_phrases(fields.get("names", ""))
        if len(build_phrase_key(name)) < min(len(normalize_tokens(name)), 2)
    ]

    assert shrunk_names == []
