"""The competitors of the seeded companies. Every name and CNPJ here is invented."""

from random import Random
from typing import NamedTuple

from certame.core.cnpj import is_valid_cnpj
from dev.fixtures.records import Record

NAMES_BY_SECTOR = {
    "cleaning": (
        "Exemplar Produtos de Limpeza Ltda",
        "Fictícia Higiene Profissional Ltda",
        "Modelo Papéis e Descartáveis S.A.",
        "Amostra Química e Saneantes Indústria, Comércio e Distribuição Ltda",
        "Simulada Distribuidora Ltda",
        "Hipotética Comercial Ltda",
    ),
    "computers": (
        "Exemplar Informática Ltda",
        "Fictícia Tecnologia S.A.",
        "Modelo Computadores Ltda",
        "Simulada Redes e Energia Ltda",
    ),
    "food": (
        "Exemplar Alimentos Ltda",
        "Fictícia Cerealista Ltda",
        "Cooperativa Agrícola Modelo",
        "Simulada Atacadista Ltda",
    ),
    "construction": (
        "Exemplar Construtora Ltda",
        "Fictícia Engenharia S.A.",
        "Modelo Pavimentação e Obras Ltda",
    ),
    "office": ("Exemplar Papelaria Ltda", "Fictícia Suprimentos Ltda", "Modelo Escritório Ltda"),
}


class SeedSupplier(NamedTuple):
    name: str
    cnpj: str
    usual_discount: float

    def build_fields(self) -> Record:
        return {"niFornecedor": self.cnpj, "nomeRazaoSocialFornecedor": self.name}


def _build_supplier(sector: str, index: int, name: str) -> SeedSupplier:
    # Letters keep the root apart from that of every company registered before July 2026.
    base = f"EX{sector[:4].upper()}{index + 1:02d}0001"
    cnpj = next(filter(is_valid_cnpj, (f"{base}{digits:02d}" for digits in range(100))))
    return SeedSupplier(name, cnpj, 0.23 - 0.025 * index)


SUPPLIERS_BY_SECTOR = {
    sector: [_build_supplier(sector, index, name) for index, name in enumerate(names)]
    for sector, names in NAMES_BY_SECTOR.items()
}


def choose_supplier(random: Random, sector: str) -> SeedSupplier:
    """The first supplier of a sector bids lowest and wins most."""
    suppliers = SUPPLIERS_BY_SECTOR[sector]
    return random.choices(suppliers, [1 / rank for rank in range(1, len(suppliers) + 1)])[0]
