from datetime import timedelta

from fastapi import Depends, Request

from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.rate_limits import RateLimit, count_attempt


def count_client_request(request: Request, services: AppServices, session: DatabaseSession) -> None:
    """Limit the anonymous account requests of one IP address, whichever accounts they name."""
    max_count = services.settings.hourly_auth_requests_per_client
    limit = RateLimit("client_auth_request", max_count, timedelta(hours=1))
    count_attempt(session, limit, request.client.host if request.client else None)


CLIENT_LIMIT = [Depends(count_client_request)]
