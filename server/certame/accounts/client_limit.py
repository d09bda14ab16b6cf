from datetime import timedelta

import structlog
from fastapi import Depends, Request

from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.rate_limits import RateLimit, count_attempt

logger = structlog.get_logger()


def count_client_request(request: Request, services: AppServices, session: DatabaseSession) -> None:
    """Limit the anonymous account requests of one IP address, whichever accounts they name."""
    max_count = services.settings.hourly_auth_requests_per_client
    limit = RateLimit("client_auth_request", max_count, timedelta(hours=1))
    address = request.client.host if request.client else None
    if _is_proxy_address(request, address, services.settings.public_url):
        logger.warning("clients_share_rate_limit", proxy_address=address)
    count_attempt(session, limit, address)


def _is_proxy_address(request: Request, address: str | None, public_url: str) -> bool:
    """Whether a proxy is not in FORWARDED_ALLOW_IPS, or does not send X-Forwarded-For."""
    if forwarded_addresses := ",".join(request.headers.getlist("X-Forwarded-For")):
        return address not in [entry.strip() for entry in forwarded_addresses.split(",")]
    # `serve` has no TLS, so an HTTPS address is that of a proxy.
    return public_url.startswith("https://")


CLIENT_LIMIT = [Depends(count_client_request)]
