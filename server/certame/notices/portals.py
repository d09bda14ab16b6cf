"""The publishing systems, under the names that bidders know."""

import re
from dataclasses import dataclass
from functools import lru_cache

from certame.core.text import fold_accents

PNCP_NAME = "PNCP"
PNCP_DOMAIN = "pncp.gov.br"
# PNCP's certificate does not cover its bare host.
PNCP_SITE_URL = f"https://www.{PNCP_DOMAIN}/app"
CONTROL_NUMBER_PATTERN = re.compile(r"([0-9A-Z]{14})-1-([0-9]{1,9})/([0-9]{4})")
COMPRAS_GOV_NAME = "Compras.gov.br"
PCP_NAME = "Portal de Compras Públicas"
PCP_DOMAIN = "portaldecompraspublicas.com.br"


@dataclass(frozen=True)
class PublishingSystem:
    name: str
    domains: tuple[str, ...]
    # Accent-folded parts of the name under which the system publishes to PNCP.
    publisher_names: tuple[str, ...] = ()


PUBLISHING_SYSTEMS = (
    PublishingSystem(
        COMPRAS_GOV_NAME,
        ("estaleiro.serpro.gov.br", "comprasgovernamentais.gov.br", "comprasnet.gov.br"),
        ("compras.gov.br",),
    ),
    PublishingSystem(PCP_NAME, (PCP_DOMAIN,), ("ecustomize",)),
    PublishingSystem("BLL Compras", ("bllcompras.com", "bll.org.br"), ("bll compras",)),
    PublishingSystem("Licitanet", ("licitanet.com.br",), ("licitanet",)),
    PublishingSystem("BNC", ("bnccompras.com", "bnc.org.br"), ("bolsa nacional de compras",)),
    PublishingSystem("Licitar Digital", ("licitardigital.com.br",), ("licitar digital",)),
    PublishingSystem("Licitações-e", ("bb.com.br", "licitacoes-e.com.br"), ("licitacoes-e bb",)),
    PublishingSystem("BBMNET", ("novobbmnet.com.br", "bbmnet.com.br"), ("bbmnet",)),
    PublishingSystem("AMM Licita", ("ammlicita.org.br",)),
    PublishingSystem("Compras BR", ("comprasbr.com.br",)),
    PublishingSystem("Licita Mais Brasil", ("licitamaisbrasil.com.br",), ("licita + brasil",)),
    PublishingSystem("M2A Compras", ("m2atecnologia.com.br",)),
    PublishingSystem("Pregão Banrisul", ("pregaobanrisul.com.br",)),
    PublishingSystem("Compras MG", ("compras.mg.gov.br",), ("compras do estado de minas gerais",)),
    PublishingSystem("Compras RJ", ("compras.rj.gov.br",), ("publicas do estado do rio de jan",)),
    PublishingSystem("Compras RS", ("compras.rs.gov.br",)),
    PublishingSystem("PE Integrado", ("peintegrado.pe.gov.br",)),
    PublishingSystem("Siades ES", ("siades.es.gov.br",)),
    PublishingSystem("e-Compras AM", ("e-compras.am.gov.br",)),
)
PORTAL_NAMES = (PNCP_NAME, *(system.name for system in PUBLISHING_SYSTEMS))


def build_pncp_url(control_number: str) -> str | None:
    """Return the purchase's page, or None if `control_number` is not one."""
    match = CONTROL_NUMBER_PATTERN.fullmatch(control_number)
    return f"{PNCP_SITE_URL}/editais/{match[1]}/{match[3]}/{int(match[2])}" if match else None


@lru_cache(maxsize=10_000)
def find_portal_name(origin_host: str | None, publisher_name: str | None) -> str | None:
    """Return the system's name. The host decides first, because one vendor runs several portals."""
    for system in PUBLISHING_SYSTEMS:
        if any(f".{origin_host}".endswith(f".{domain}") for domain in system.domains):
            return system.name
    folded_name = fold_accents(publisher_name or "")
    for system in PUBLISHING_SYSTEMS:
        if any(name in folded_name for name in system.publisher_names):
            return system.name
    return None
