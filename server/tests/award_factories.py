from datetime import timedelta
from decimal import Decimal
from itertools import count

from certame.awards.models import Award, AwardSource, Contract, ContractKind
from certame.core.clock import get_today
from tests.factories import save_row

BUYER = {
    "buyer_cnpj": "46634101000115",
    "buyer_name": "Município de Botucatu",
    "uf": "SP",
    "municipality": "Botucatu",
    "municipality_code": "3507506",
}
SUPPLIER = {"supplier_cnpj": "11444777000161", "supplier_name": "Limpa Bem Comércio Ltda"}

sequence_numbers = count(1)


def build_award(**values):
    """Return an unsaved award of its own purchase. Its discount follows from its two prices."""
    defaults = {
        "source": AwardSource.PNCP,
        "purchase_id": f"46634101000115-1-{next(sequence_numbers):06d}/2026",
        "item_number": 1,
        "description": "Detergente líquido neutro, frasco de 500 ml",
        "unit": "Frasco 500 ML",
        "is_service": False,
        "quantity": Decimal(100),
        "unit_price": Decimal("2.00"),
        "result_date": get_today() - timedelta(days=30),
        "modality_code": 6,
    }
    award = Award(**defaults | BUYER | SUPPLIER | values)
    if award.unit_estimate and "discount_rate" not in values:
        award.discount_rate = float(1 - award.unit_price / award.unit_estimate)
    return award


def create_award(session, **values):
    return save_row(session, build_award(**values))


def create_contract(session, **values):
    number = next(sequence_numbers)
    defaults = {
        "id": f"46634101000115-2-{number:06d}/2026",
        "kind": ContractKind.CONTRACT,
        "number": f"{number}/2026",
        "object": "Fornecimento de materiais de limpeza",
        "value": Decimal("120000.00"),
        "start_date": get_today() - timedelta(days=275),
        "end_date": get_today() + timedelta(days=90),
        "source_url": f"https://pncp.gov.br/app/contratos/46634101000115/2026/{number}",
    }
    return save_row(session, Contract(**defaults | BUYER | SUPPLIER | values))
