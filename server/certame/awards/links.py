"""The public page on which a user can check an award."""

import re

from certame.awards.models import Award
from certame.notices.portals import PNCP_DOMAIN

CONTROL_NUMBER_PATTERN = re.compile(r"(\w{14})-1-0*(\d+)/(\d{4})")
COMPRAS_GOV_PURCHASE_URL = (
    "https://cnetmobile.estaleiro.serpro.gov.br/comprasnet-web/public/compras/acompanhamento-compra"
)
PRICE_RESEARCH_URL = "https://dadosabertos.compras.gov.br/modulo-pesquisa-preco"


def build_source_url(award: Award) -> str:
    if match := CONTROL_NUMBER_PATTERN.fullmatch(award.purchase_id or ""):
        return f"https://www.{PNCP_DOMAIN}/app/editais/{match[1]}/{match[3]}/{match[2]}"
    if award.compras_gov_id:
        return f"{COMPRAS_GOV_PURCHASE_URL}?compra={award.compras_gov_id}"
    if award.is_service:
        return f"{PRICE_RESEARCH_URL}/3_consultarServico?codigoItemCatalogo={award.catalog_code}"
    query = f"tipo=codigoItemCatalogo&codigo={award.catalog_code}"
    return f"{PRICE_RESEARCH_URL}/1_consultarMaterial?{query}"
