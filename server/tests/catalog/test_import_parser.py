import io
from pathlib import Path

import openpyxl
import pytest

from certame.catalog.import_parser import parse_catalog_file
from certame.catalog.schemas import ImportOptions

NAMES = ["Balde 7,5 L", "Rodo de madeira"]


def parse_file(content, **options):
    content = content.encode() if isinstance(content, str) else content
    return parse_catalog_file(content, ImportOptions(**options))


def parse_items(content, **options):
    items = parse_file(content, **options).items
    return [item.model_dump(mode="json", exclude_defaults=True) for item in items]


def parse_names(content, **options):
    return [item.name for item in parse_file(content, **options).items]


def build_xlsx(hidden_names=(), **rows_by_sheet):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        sheet.sheet_state = "hidden" if name in hidden_names else "visible"
        for row in rows:
            sheet.append(row)
    file = io.BytesIO()
    workbook.save(file)
    return file.getvalue()


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8", "utf-8-sig", "utf-16"])
def test_csv_from_brazilian_excel(encoding):
    text = (
        "Tabela de preços 2027;;;\r\n"
        ";;;\r\n"
        "Nome do produto;Descrição;Unid.;CNAE\r\n"
        'Água sanitária;"Cloro ativo; 2,5%";galão;4649-4/08\r\n'
        "Arroz;;kg;111301\r\n"
    )

    assert parse_items(text.encode(encoding)) == [
        {
            "name": "Água sanitária",
            "description": "Cloro ativo; 2,5%",
            "unit": "galão",
            "cnae": "4649408",
        },
        {"name": "Arroz", "unit": "kg", "cnae": "0111301"},
    ]


def test_xls_with_two_sheets_and_an_error_cell():
    content = (Path(__file__).parent / "data" / "price_list.xls").read_bytes()

    assert parse_items(content) == [
        {"name": "Água sanitária 1 L", "unit": "UN", "cost": "3.4560", "code": "101"},
        {"name": "Rodo de 40 cm", "unit": "UN", "code": "102"},
        {"name": "Luva de látex", "brand": "Alvorada"},
    ]


@pytest.mark.parametrize(
    "template",
    [
        'name,unit\n"{}",un\n{},un',
        "Nome\tUnidade\n{}\tun\n{}\tun",
        "sep=;\nNOME;UNIDADE\n{};un\n{};un",
        "Produtos\nNome\n{}\n{}",
        "Item;Descrição\n1;{}\n2;{}",
        "Item;Descrição\n{};Plástico\n{};Madeira",
        "Nº do item;Descrição do item\nA0001;{}\nA0002;{}",
        "Produto;Descrição\nBLD-75;{}\nROD-40;{}",
        "Código;Descrição;Material\n1;{};Plástico ABS\n2;{};Madeira clara",
        "Material;Especificação\n{};Com alça de metal\n{};Borracha dupla",
        "EAN;Descrição Longa;Descrição Curta\n789;Balde com alça;{}\n790;Rodo com cabo;{}",
        "Nome da categoria;Descrição do produto\nBaldes e bacias;{}\nRodos e pás;{}",
        "Nome do fornecedor;Desc. Produto\nAlvorada Ltda;{}\nBoreal Ltda;{}",
        "B1_COD;B1_DESC;B1_UM\n1;{};UN\n2;{};UN",
        "cProd|xProd|uCom\n1|{}|UN\n2|{}|UN",
        "id;nomeProduto;urlImagem\n1;{};https://example.com/a\n2;{};https://example.com/b",
        "Empresa: Alvorada;;Data: 01/02/2027\nRef.;Discriminação;Vl. Unit.\n1;{};2\n2;{};3",
        "Descrição;Valor;\n;Unitário;Total\n{};1,00;2,00\n{};1,00;2,00",
        "Produto;Preço;;Produto;Preço\n{};1,00;;{};2,00",
        "Item;Especificação;Unid.\n1;{};UN\n2;{};UN\nAlvorada Higiene\nBotucatu, 10 de janeiro",
        "Vitrine;Atacado\n{};1,00\n{};2,00",
        "1;{};UN;1,00\n2;{};UN;2,00",
        "{}\n{}",
    ],
)
def test_name_column_is_chosen_by_label_and_content(template):
    assert parse_names(template.format(*NAMES)) == NAMES


def test_product_column_that_repeats_a_category_is_not_the_name():
    names = [f"Cabo flexível {size} mm" for size in range(1, 11)]

    assert parse_names("\n".join(["Produto;Descrição", *(f"Cabo;{n}" for n in names)])) == names


def test_first_product_of_a_list_without_a_header_is_not_taken_for_one():
    text = "Material de limpeza;UN;5,00\nServiço;UN;9,00\nRodo;UN;7,00"

    assert parse_names(text) == ["Material de limpeza", "Serviço", "Rodo"]


def test_chosen_name_column_replaces_the_detected_one():
    assert parse_names("Nome;Apelido\nBalde;Baldão", name_column="Apelido") == ["Baldão"]


def test_columns_without_a_header_are_labeled_by_letter():
    columns = parse_file("1;Balde\n2;Rodo").columns.values()

    assert [(column.label, column.field, column.sample_values) for column in columns] == [
        ("A", None, ["1", "2"]),
        ("B", "name", ["Balde", "Rodo"]),
    ]


@pytest.mark.parametrize(
    "row",
    [
        "LOTE 1 - LIMPEZA;;;",
        ";Lote II: Copa;;",
        ";UTENSÍLIOS;;",
        "Baldes;Baldes;Baldes;Baldes",
        ";TOTAL GERAL;;275,00",
        "Valor total do lote 1;;;275,00",
        ";Subtotal;;275,00",
        ";Valor do Dólar:;;5,10",
        "Item;Descrição;Unid.;Valor",
        "Página 1 de 3;;;",
        "3;;;0,00",
    ],
)
def test_headings_and_totals_are_neither_items_nor_errors(row):
    parsed_file = parse_file(f"Item;Descrição;Unid.;Valor\n1;Balde;UN;5,50\n{row}\n2;Rodo;UN;7")

    assert ([item.name for item in parsed_file.items], parsed_file.errors) == (
        ["Balde", "Rodo"],
        [],
    )


@pytest.mark.parametrize("name", ["Total Flex 5W30", "Grupo gerador 50 kVA", "Lote de mudas"])
def test_product_named_like_a_heading_is_kept(name):
    assert parse_names(f"Produto;Preço\n{name};5,00") == [name]


@pytest.mark.parametrize("header", ["Produto;Unidade\n", ""])
@pytest.mark.parametrize("name", ["Copo desc. 200 ml", "Body infantil", "Medicamentos"])
def test_product_named_like_a_label_is_kept(header, name):
    names = ["Balde azul", "Rodo duplo", "Pano de chão", name, "Luva de látex"]

    assert parse_names(header + "\n".join(f"{name};UN" for name in names)) == names


def test_product_that_names_its_lot_is_kept():
    assert parse_names("Descrição;Unid.\nLote 1 - Balde;UN") == ["Lote 1 - Balde"]


def test_product_without_a_price_is_kept():
    assert parse_names("Produto;Preço\nBalde;5,00\nRodo;\nPano;2,00") == ["Balde", "Rodo", "Pano"]


@pytest.mark.parametrize(
    ("cell", "expected_name"),
    [
        ('"Chave inglesa 10" cromada"', 'Chave inglesa 10" cromada'),
        ('"Monitor de 24""', 'Monitor de 24"'),
        ('"Monitor de 24"""', 'Monitor de 24"'),
        ('"Tubo de 3/4\\" soldável"', 'Tubo de 3/4" soldável'),
        ('Disco de 7" fino', 'Disco de 7" fino'),
        ('"Balde', "Balde"),
    ],
)
def test_unbalanced_quote_loses_no_row(cell, expected_name):
    text = f'"Código";"Descrição";"Unidade"\n"1";{cell};UN\n"2";"Trena";"UN"\n'

    assert parse_names(text) == [expected_name, "Trena"]


def test_long_name_is_kept_whole_in_the_description():
    text = " ".join(["Balde"] * 50)

    [item] = parse_items(f"Descrição\n{text}")

    assert item["name"].endswith("Balde…")
    assert item["description"] == text


def test_html_description_becomes_text():
    [item] = parse_items('Title,Description\nBalde,"<p>Com al&ccedil;a</p><p>7 L</p>"')

    assert item["description"] == "Com alça 7 L"


@pytest.mark.parametrize(
    "text",
    [
        "EAN;Cód.;Produto;Marca;Preço de venda;Preço de custo;Custo total\n789;007;Pá;Sol;9;5;50",
        "ID;SKU;Nome;Fabricante;Origem do preço;Preço\n1;007;Pá;Sol;Tabela;5",
        "codprod,descprod,marca,precovenda,vlrcusto\n007,Pá,Sol,9,5",
    ],
)
def test_cost_brand_and_code_are_kept(text):
    assert parse_items(text) == [{"name": "Pá", "cost": "5.00", "brand": "Sol", "code": "007"}]


def test_sale_price_is_the_cost_only_when_chosen():
    text = "Produto;Preço de venda\nBalde;9,90"

    assert parse_items(text) == [{"name": "Balde"}]
    assert parse_items(text, cost_column="Preço de venda") == [{"name": "Balde", "cost": "9.90"}]


@pytest.mark.parametrize(
    ("cells", "expected_costs"),
    [
        (["R$ 1.234,56", "12,5/kg", "0,035"], ["1234.56", "12.50", "0.0350"]),
        (["1,234.56", "1,200", "1.250"], ["1234.56", "1200.00", "1.25"]),
        (["1.200", "3,5"], ["1200.00", "3.50"]),
        (["sob consulta", "R$ -", "0,00", "#N/D"], [None, None, None, None]),
    ],
)
def test_cost_follows_the_separators_of_its_column(cells, expected_costs):
    text = "\n".join(["Produto;Custo", *(f"Balde;{cell}" for cell in cells)])

    assert [item.get("cost") for item in parse_items(text)] == expected_costs


def test_every_visible_sheet_of_products_is_read():
    content = build_xlsx(
        hidden_names=["Apoio"],
        Capa=[["Alvorada Higiene"], ["Preços válidos por 30 dias"]],
        Limpeza=[["Produto", "Unidade"], ["Balde", "UN"]],
        Clientes=[["Nome", "Telefone"], ["Maria Souza", "3333-0000"]],
        EPI=[["Preço", "Descrição"], [2.5, "Luva"]],
        Apoio=[["Nome"], ["Fator de cálculo"]],
    )

    parsed_file = parse_file(content)

    assert [item.name for item in parsed_file.items] == ["Balde", "Luva"]
    assert [(sheet.name, sheet.is_included) for sheet in parsed_file.sheets] == [
        ("Capa", False),
        ("Limpeza", True),
        ("Clientes", False),
        ("EPI", True),
    ]


def test_only_the_chosen_sheets_are_read():
    content = build_xlsx(Limpeza=[["Produto"], ["Balde"]], Extras=[["Luva de látex"]])

    assert parse_names(content, sheet_indexes=[1]) == ["Luva de látex"]
