from datetime import timedelta
from decimal import Decimal

import pytest

from certame.price_sheets.products import match_products
from tests.factories import create_catalog_item
from tests.price_sheets.sheet_requests import add_item_card, get_line, put_line
from tests.responses import get_error


@pytest.fixture
def product(session, owner):
    return create_catalog_item(
        session,
        owner.org_id,
        name="Detergente neutro 5L",
        brand="Ypê",
        cost=Decimal(18),
        unit="UN",
    )


def patch_defaults(client, actor, **values):
    return client.patch("/pricing-defaults", json=values, headers=actor.headers)


def get_field_values(line, *names):
    return [line[name] for name in names]


def test_line_starts_with_the_rates_of_the_company(client, owner, analyst, card):
    patch_defaults(client, analyst, tax_percent="8", margin_percent="15")

    assert get_field_values(get_line(client, owner, card, 1), "tax_percent", "margin_percent") == [
        "8",
        "15",
    ]


def test_rates_of_the_company_stay_below_100(client, owner):
    patch_defaults(client, owner, tax_percent="60")

    assert get_error(patch_defaults(client, owner, margin_percent="40")) == (422, "rates_too_high")


def test_line_starts_with_its_catalog_product(client, owner, card, product):
    line = get_line(client, owner, card, 2)

    assert get_field_values(line, "catalog_item_name", "brand", "unit_cost") == [
        product.name,
        "Ypê",
        "18.00",
    ]


def test_cost_of_another_unit_is_not_copied(client, owner, card, product):
    product.unit = "Caixa"

    assert get_field_values(get_line(client, owner, card, 2), "brand", "unit_cost") == ["Ypê", None]


def test_line_starts_with_the_latest_bid_but_not_its_price(
    client, session, owner, card, product, running_clock, time_machine
):
    older_card, latest_card = (add_item_card(client, session, owner) for _ in range(2))
    put_line(client, owner, older_card, 2, unit_price="28", model="Antigo")
    time_machine.shift(timedelta(seconds=1))
    put_line(client, owner, latest_card, 2, unit_price="26", model="Pro", unit_freight="1.5")
    put_line(client, owner, latest_card, 2, final_unit_price="24.9")

    line = get_line(client, owner, card, 2)

    assert get_field_values(line, "model", "unit_freight", "last_unit_price", "unit_price") == [
        "Pro",
        "1.50",
        "24.90",
        None,
    ]


def test_chosen_product_replaces_defaults_and_keeps_typed_values(
    client, session, owner, card, product
):
    other = create_catalog_item(session, owner.org_id, name="Sabão", brand="Minuano", cost=11)
    put_line(client, owner, card, 2, brand="Limpol")

    line = put_line(client, owner, card, 2, catalog_item_id=str(other.id)).json()

    assert get_field_values(line, "brand", "unit_cost") == ["Limpol", "11.00"]


def test_line_outlives_its_product(client, owner, card, product):
    put_line(client, owner, card, 2, unit_price="25")

    client.delete(f"/catalog/{product.id}", headers=owner.headers)

    assert get_field_values(get_line(client, owner, card, 2), "catalog_item_id", "unit_cost") == [
        None,
        "18.00",
    ]


@pytest.mark.parametrize(
    ("names", "description", "expected_name"),
    [
        (["Papel A4", "Papel toalha"], "PAPEL TOALHA, interfolhado", "Papel toalha"),
        (["Papel"], "Papel higiênico folha dupla", None),
        (["Caneta azul"], "Caneta marca-texto azul", None),
        (
            ["Água sanitária 1L", "Água sanitária 5L"],
            "Água sanitária, 5 litros",
            "Água sanitária 5L",
        ),
        (["Água sanitária 1L", "Água sanitária 5L"], "Água sanitária", None),
        (["Luva nitrílica", "Luva nitrílica M"], "Lote 2 - Luvas nitrílicas M", "Luva nitrílica M"),
        (["Luva nitrílica azul", "Luva nitrílica M"], "Luva nitrílica azul M", None),
        (["Saco de lixo 100 L"], "SACO DE LIXO 50 LITROS (C/100UNI)", None),
        (["Água mineral 5 L"], "Água mineral 1,5 L", None),
        (["Detergente"], "Dispenser para detergente", None),
    ],
)
def test_product_is_matched_only_without_doubt(session, owner, names, description, expected_name):
    names_by_id = {create_catalog_item(session, owner.org_id, name=name).id: name for name in names}

    product_id = match_products(session, owner.org_id, {1: description}).get(1)

    assert names_by_id.get(product_id) == expected_name


def test_renamed_product_is_matched_by_its_new_name(session, owner):
    product = create_catalog_item(session, owner.org_id, name="Detergente")
    descriptions = {1: "Detergente", 2: "Vassoura"}
    match_products(session, owner.org_id, descriptions)

    product.name = "Vassoura"

    assert match_products(session, owner.org_id, descriptions) == {2: product.id}
