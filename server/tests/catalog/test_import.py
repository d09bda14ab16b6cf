import pytest

PRICE_LIST = "Código;Produto;Marca;Custo\n1;Balde;Sol;5,00\n2;Balde;Lua;6,00\n"


@pytest.fixture
def post_file(client, owner):
    def post_file(content, **fields):
        files = {"file": ("catalog", content)}
        return client.post("/catalog/import", files=files, data=fields, headers=owner.headers)

    return post_file


@pytest.fixture
def get_catalog(client, owner):
    return lambda: client.get("/catalog", headers=owner.headers).json()


def list_pricing(catalog):
    return sorted((item["code"], item["brand"], item["cost"]) for item in catalog["items"])


def test_errors_name_the_row_and_the_value(post_file):
    rows = ["Nome;Unidade;CNAE;Custo", "Balde;un;;", ";kg;;", "", "Rodo;un;123;"]
    rows += [f"{'a' * 201};un;;", "Pano;de;chão;un;2", "Pá;un;;1,2,3"]

    result = post_file("\n".join(rows)).json()

    assert result["new_item_count"] == 1
    assert [(row["row_number"], row["code"], row["value"]) for row in result["first_errors"]] == [
        (3, "missing_name", "kg"),
        (5, "invalid_cnae", "123"),
        (6, "name_too_long", "a" * 60),
        (7, "extra_cells", "Pano de chão un 2"),
        (8, "invalid_cost", "1,2,3"),
    ]


def test_preview_stores_nothing(post_file, get_catalog):
    result = post_file(PRICE_LIST, is_preview=True).json()

    assert [item["name"] for item in result["first_items"]] == ["Balde", "Balde"]
    assert get_catalog()["total_count"] == 0


def test_preview_lists_the_skipped_rows(post_file):
    result = post_file(f"{PRICE_LIST};Total;;11,00", is_preview=True).json()

    assert result["first_skipped_rows"] == [
        {"sheet_name": "", "row_number": 4, "value": "Total 11,00"}
    ]


def test_import_applies_the_corrections_to_the_preview(post_file, get_catalog):
    post_file(PRICE_LIST, name_column="Marca", ignores_costs=True, sheet_indexes="0")

    items = get_catalog()["items"]
    assert [(item["name"], item["cost"]) for item in items] == [("Lua", None), ("Sol", None)]


def test_second_import_changes_nothing(post_file, get_catalog):
    post_file(PRICE_LIST)

    result = post_file(PRICE_LIST.upper()).json()

    assert (result["new_item_count"], result["duplicate_count"]) == (0, 2)
    assert list_pricing(get_catalog()) == [("1", "Sol", "5.00"), ("2", "Lua", "6.00")]


def test_newer_price_list_updates_the_costs(post_file, get_catalog):
    post_file(PRICE_LIST)

    result = post_file(PRICE_LIST.replace("5,00", "5,50").replace("6,00", "")).json()

    assert (result["new_item_count"], result["updated_item_count"]) == (0, 1)
    assert list_pricing(get_catalog()) == [("1", "Sol", "5.50"), ("2", "Lua", "6.00")]


def test_item_stored_without_brand_or_code_is_completed(post_file, get_catalog):
    post_file("Produto\nBalde")

    post_file(PRICE_LIST)

    assert list_pricing(get_catalog()) == [("1", "Sol", "5.00"), ("2", "Lua", "6.00")]


def test_list_of_bare_names_does_not_repeat_items_with_codes(post_file):
    post_file(PRICE_LIST)

    assert post_file("Produto\nBalde").json()["new_item_count"] == 0


def test_replacing_an_item_without_pricing_fields_keeps_them(client, owner, post_file, get_catalog):
    post_file("Código;Produto;Marca;Custo\n1;Balde;Sol;5,00")
    [item] = get_catalog()["items"]

    client.put(f"/catalog/{item['id']}", json={"name": "Bacia"}, headers=owner.headers)

    assert list_pricing(get_catalog()) == [("1", "Sol", "5.00")]


def test_item_is_found_by_its_brand(client, owner, post_file):
    post_file(PRICE_LIST)

    items = client.get("/catalog", params={"q": "lua"}, headers=owner.headers).json()["items"]

    assert [item["code"] for item in items] == ["2"]


@pytest.mark.parametrize(("row_count", "expected_count"), [(10_000, 10_000), (10_001, 0)])
def test_file_can_fill_the_catalog(post_file, get_catalog, row_count, expected_count):
    post_file("\n".join(["Nome", *(f"Parafuso {number}" for number in range(row_count))]))

    assert get_catalog()["total_count"] == expected_count


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "catalog_header_missing"),
        (b"1;2,50\n2;3,50\n", "catalog_header_missing"),
        (b"Marca;Unidade;Custo\nAlvorada;UN;2,50\n", "catalog_header_missing"),
        (b"PK\x03\x04 truncated", "catalog_file_unreadable"),
        (b"\xd0\xcf\x11\xe0 truncated", "catalog_file_unreadable"),
        (b"%PDF-1.7", "catalog_file_unreadable"),
        (b"<html><table><tr><td>Balde azul</td></tr></table>", "catalog_file_unreadable"),
        pytest.param(b"Balde\n" * 20_001, "catalog_too_many_rows", id="too-many-rows"),
        pytest.param(b"a" * (10 * 1024 * 1024 + 1), "catalog_file_too_large", id="oversized"),
    ],
)
def test_unusable_file_is_rejected_with_its_cause(post_file, content, code):
    assert post_file(content).json()["code"] == code
