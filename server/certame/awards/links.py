"""The public page on which a user can check an award."""

from certame.awards.models import Award
from certame.notices.portals import build_pncp_url

COMPRAS_GOV_PURCHASE_URL = (
    "https://cnetmobile.estaleiro.serpro.gov.br/comprasnet-web/public/compras/acompanhamento-compra"
)
PRICE_RESEARCH_URL = "https://dadosabertos.compras.gov.br/modulo-pesquisa-preco"


def build_source_url(award: Award) -> str:
    if url := build_pncp_url(award.purchase_id or ""):
        return url
    if award.compras_gov_id:
        return f"{COMPRAS_GOV_PURCHASE_URL}?compra={award.compras_gov_id}"
    if award.is_service:
        return f"{PRICE_RESEARCH_URL}/3_consultarServico?codigoItemCatalogo={award.catalog_code}"
    query = f"tipo=codigoItemCatalogo&codigo={award.catalog_code}"
    return f"{PRICE_RESEARCH_URL}/1_consultarMaterial?{query}"
