"""Finds a table's header row, and the kind of column that each label names."""

import re
from enum import Enum, auto
from functools import lru_cache

from certame.core.text import STOP_WORDS, fold_words
from certame.spreadsheets.tables import MAX_HEADER_ROW_COUNT, Row

MAX_LABEL_LENGTH = 60
# A row with fewer kinds of column can also be a product, as in "Serviço;UN".
MIN_CERTAIN_RATING = 3
MAX_TITLE_ROW_COUNT = 2


class ColumnKind(Enum):
    NAME = auto()
    # Item or Material: names in one list, and line numbers or an attribute in another.
    ITEM = auto()
    MATERIAL = auto()
    DESCRIPTION = auto()
    SPECIFICATION = auto()
    UNIT = auto()
    PACKAGING = auto()
    CNAE = auto()
    COST = auto()
    PRICE = auto()
    BRAND = auto()
    MANUFACTURER = auto()
    CODE = auto()
    SECONDARY_CODE = auto()
    CONTACT = auto()
    # A usual column that the catalog does not keep.
    OTHER = auto()


NAME_KINDS = {
    ColumnKind.NAME,
    ColumnKind.ITEM,
    ColumnKind.MATERIAL,
    ColumnKind.DESCRIPTION,
    ColumnKind.SPECIFICATION,
}
PRODUCT = r"(x?prod(utos?|ucts?)?|servicos?|mercadorias?|medicamentos?|insumos?|equipamentos?)"
SUBJECT = rf"({PRODUCT}|materia(l|is)|ite(m|ns|ms)|pecas?|artigos?|objetos?)"
# Inside a text, "desc" abbreviates descartável. B1_DESC is a field of the Protheus system.
DESCRIPTION = r"(descri\w*|discriminacao|designacao|^(b1 )?(descr?|dsc?)|^body html)"
PRICE = r"(precos?|prc|valor(es)?|vlr?|price|r|unitario)"
GROUP = r"(categorias?|category|(sub ?)?grupos?|familia|departamento|secao|classe|setor|tipo)"
# Database exports join abbreviations, as in codprod and vlrcusto.
JOINED_WORD_PATTERN = re.compile(
    r"^(cod|descr?|nome|und|unid|vlr?|valor|preco|qtd)(?=prod|item|med|custo|venda|unit|barra)"
)
# The first pattern that matches a label's words, without accents or stop words, decides its kind.
LABEL_PATTERNS = {
    rf"(?:^| ){pattern}(?: |$)": kind
    for pattern, kind in [
        ("cnae", ColumnKind.CNAE),
        (r"(cpf|cnpj|telefone|celular|e ?mail|endereco|cep)$", ColumnKind.CONTACT),
        (
            rf"((sub)?total|ncm|cest|cfop|cst|usd|us|dolar|catmat|url|seo|{GROUP})$",
            ColumnKind.OTHER,
        ),
        (rf"^(total|qt\w*|quant\w*|estoque|saldo|data|margem|peso|{GROUP})", ColumnKind.OTHER),
        (r"^un\w* (venda|compra)$", ColumnKind.UNIT),
        (r"(venda|sale|promocional|promocao|desconto|sugerido|pmc|anterior)", ColumnKind.OTHER),
        (rf"^(centro custo|({DESCRIPTION}|nome) (fornecedor|cliente|empresa))", ColumnKind.OTHER),
        (rf"(custo|cost|{PRICE} compra)", ColumnKind.COST),
        (rf"(^{PRICE}|precos?|price|^[pv] unit\w*)", ColumnKind.PRICE),
        (r"(ean\d*|gtin|barras?|barcode|^id)", ColumnKind.SECONDARY_CODE),
        (r"(^(cod(igo)?|cd|ref(erencia)?|cprod|part number)|sku|code|codigo$)", ColumnKind.CODE),
        (rf"^(n|no|nr|num|numero|seq|ordem|lote)( {SUBJECT})?$", ColumnKind.OTHER),
        (r"^(nome )?(marcas?|brand)", ColumnKind.BRAND),
        (r"^(nome )?(fabricante|laboratorio|manufacturer|vendor)", ColumnKind.MANUFACTURER),
        (r"^(unidades?|unid|und?|uni|unit|u ?m|ucom|uom|medida$)", ColumnKind.UNIT),
        (r"^(emb|embalagem)", ColumnKind.PACKAGING),
        (rf"^{DESCRIPTION} (longa|detalhada|completa|complementar)", ColumnKind.SPECIFICATION),
        (r"(^(nome|nm|titulo|denominacao)|name|title)", ColumnKind.NAME),
        (DESCRIPTION, ColumnKind.DESCRIPTION),
        (r"^(especifica\w*|apresentacao|detalhe?s?|caracteristicas)", ColumnKind.SPECIFICATION),
        (r"^materia(l|is)$", ColumnKind.MATERIAL),
        (r"^ite(m|ns|ms)$", ColumnKind.ITEM),
        (rf"^{SUBJECT}( {SUBJECT}| marca| modelo| especifica\w*| ofertado)*$", ColumnKind.NAME),
        (
            r"^(obs|observac\w*|fornecedor|status|situacao|imagem|foto|cor|modelo)$",
            ColumnKind.OTHER,
        ),
    ]
}


@lru_cache(maxsize=4096)
def classify_label(label: str) -> ColumnKind | None:
    if len(label) > MAX_LABEL_LENGTH:
        return None
    spaced_label = fold_words(re.sub(r"(?<=[a-z])(?=[A-Z])", " ", label))
    all_words = JOINED_WORD_PATTERN.sub(r"\1 ", spaced_label).split()
    words = " ".join([word for word in all_words if word not in STOP_WORDS] or all_words)
    return next(
        (kind for pattern, kind in LABEL_PATTERNS.items() if re.search(pattern, words)), None
    )


def has_letters(text: str) -> bool:
    return any(map(str.isalpha, text.replace("R$", "")))


def is_number(cell: str) -> bool:
    return cell[-1:].isdigit() and not has_letters(cell)


def rate_header(row: Row) -> int:
    """Return how many kinds of column `row` names, or 0 if it reads as data or a title."""
    cells = row.list_filled_cells()
    number_count = sum(map(is_number, cells))
    labels = [cell for cell in cells if has_letters(cell) and not re.search(r": *\S", cell)]
    kinds = set(map(classify_label, labels)) - {None}
    label_count = sum(classify_label(label) is not None for label in labels)
    is_header = (len(kinds) > 1 or not kinds.isdisjoint(NAME_KINDS)) and (
        label_count > 2 * number_count
    )
    return len(kinds) if is_header else 0


def find_header(rows: list[Row]) -> Row | None:
    """Return the first row that names the most kinds of column, in preference to a title."""
    header = max(rows[:MAX_HEADER_ROW_COUNT], key=rate_header, default=None)
    if header is None or not rate_header(header):
        return None
    header_index = rows.index(header)
    widths = [len(row.list_filled_cells()) for row in rows[: header_index + 1]]
    follows_products = widths[:-1].count(widths[-1]) > MAX_TITLE_ROW_COUNT
    if follows_products and rate_header(header) < MIN_CERTAIN_RATING:
        return None
    for row in rows[header_index + 1 : MAX_HEADER_ROW_COUNT]:
        if len(header.list_filled_cells()) > 1 or rate_header(row) < rate_header(header):
            break
        header = row
    return header
