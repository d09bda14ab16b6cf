import io

import openpyxl
import pytest

from certame.catalog.import_parser import parse_catalog_file

EXCEL_CSV = (
    "Tabela de preços 2027;;;\r\n"
    ";;;\r\n"
    "Nome do produto;Descrição;Unid.;CNAE\r\n"
    'Água sanitária;"Cloro ativo; 2,5%";galão;4649-4/08\r\n'
    "Arroz;;kg;111301\r\n"
    ";;;\r\n"
)
EXPECTED_ITEMS = [
    {
        "name": "Água sanitária",
        "description": "Cloro ativo; 2,5%",
        "unit": "galão",
        "cnae": "4649408",
    },
    {"name": "Arroz", "description": "", "unit": "kg", "cnae": "0111301"},
]


@pytest.fixture
def post_file(client, owner):
    def post_file(content, **fields):
        files = {"file": ("catalog", content)}
        return client.post("/catalog/import", files=files, data=fields, headers=owner.headers)

    return post_file


@pytest.fixture
def count_items(client, owner):
    return lambda: client.get("/catalog", headers=owner.headers).json()["total_count"]


def parse_items(content):
    items, _ = parse_catalog_file(content)
    return [item.model_dump() for item in items]


def parse_names(text):
    return [item["name"] for item in parse_items(text.encode())]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8", "utf-8-sig", "utf-16"])
def test_csv_from_brazilian_excel(encoding):
    assert parse_items(EXCEL_CSV.encode(encoding)) == EXPECTED_ITEMS


def test_xlsx_with_a_cover_sheet():
    workbook = openpyxl.Workbook()
    workbook.active.append(["Tabela de preços"])
    sheet = workbook.create_sheet()
    sheet.append(["CNAE", "Produto", "Preço", "Unidade de medida", "Especificação"])
    sheet.append([4649408, "Água sanitária", 12.5, "galão", "Cloro ativo;\n2,5%"])
    sheet.append([111301, "Arroz", None, "kg"])
    file = io.BytesIO()
    workbook.save(file)

    assert parse_items(file.getvalue()) == EXPECTED_ITEMS


@pytest.mark.parametrize(
    "text",
    [
        'name,unit\n"Balde 7,5 L",un\n',
        "Nome\tUnidade\nBalde 7,5 L\tun\n",
        "sep=;\nNOME;UNIDADE\nBalde 7,5 L;un",
        "Produtos\nNome\nBalde 7,5 L\n",
        "Item;Descrição\n1;Balde 7,5 L\n",
        "Item;Descrição\nBalde 7,5 L;Plástico\n",
    ],
)
def test_name_column_is_recognized(text):
    assert parse_names(text) == ["Balde 7,5 L"]


def test_long_description_without_a_name_column_is_kept_whole():
    description = " ".join(["Balde"] * 50)

    [item] = parse_items(f"Descrição\n{description}".encode())

    assert item["name"].endswith("Balde…")
    assert item["description"] == description


def test_errors_name_the_row_and_the_value(post_file):
    text = f"Nome;Unidade;CNAE\nBalde;un;\n;kg;\n\nRodo;un;123\n{'a' * 201};un;\nPano;de;chão;un"

    result = post_file(text.encode()).json()

    assert result["new_item_count"] == 1
    assert result["first_errors"] == [
        {"row_number": 3, "code": "missing_name", "value": "kg"},
        {"row_number": 5, "code": "invalid_cnae", "value": "123"},
        {"row_number": 6, "code": "name_too_long", "value": "a" * 60},
        {"row_number": 7, "code": "extra_cells", "value": "Pano de chão un"},
    ]


def test_preview_stores_nothing(post_file, count_items):
    result = post_file(EXCEL_CSV.encode(), is_preview=True).json()

    assert result["first_items"] == EXPECTED_ITEMS
    assert count_items() == 0


def test_second_import_adds_nothing(post_file, count_items):
    post_file(EXCEL_CSV.encode())

    result = post_file(EXCEL_CSV.upper().encode()).json()

    assert (result["new_item_count"], result["duplicate_count"]) == (0, 2)
    assert count_items() == 2


@pytest.mark.parametrize(("row_count", "expected_count"), [(5000, 5000), (5001, 0)])
def test_file_has_at_most_5000_rows(post_file, count_items, row_count, expected_count):
    rows = ["Nome", *(f"Parafuso {number}" for number in range(row_count))]

    post_file("\n".join(rows).encode())

    assert count_items() == expected_count


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "catalog_header_missing"),
        (b"Balde;un\nRodo;un\n", "catalog_header_missing"),
        (b'Nome;Unidade\n"Balde;un\nRodo;un\n', "catalog_invalid_quote"),
        (b"PK\x03\x04 truncated", "catalog_file_unreadable"),
        (b"%PDF-1.7", "catalog_file_unreadable"),
        pytest.param(b"a" * (5 * 1024 * 1024 + 1), "catalog_file_too_large", id="oversized"),
    ],
)
def test_unusable_file_is_rejected_with_its_cause(post_file, content, code):
    assert post_file(content).json()["code"] == code
