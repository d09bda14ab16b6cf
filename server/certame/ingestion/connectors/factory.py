from collections.abc import Callable

from certame.core.services import Services
from certame.ingestion.connectors.compras_gov import ComprasGovConnector
from certame.ingestion.connectors.interface import Connector
from certame.ingestion.connectors.pcp import PcpConnector
from certame.ingestion.connectors.pncp import PncpConnector

CONNECTOR_FACTORIES: dict[str, Callable[[Services], Connector]] = {
    "pncp": PncpConnector,
    "compras_gov": ComprasGovConnector,
    "pcp": PcpConnector,
}
