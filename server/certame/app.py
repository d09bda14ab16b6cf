"""The HTTP API."""

import anyio
from fastapi import FastAPI

from certame.accounts.router import router as accounts_router
from certame.agenda.router import router as agenda_router
from certame.alerts.router import router as alerts_router
from certame.annotations.router import router as annotations_router
from certame.attachments.admission import MAX_ATTACHMENT_REQUEST_COUNT
from certame.attachments.router import router as attachments_router
from certame.billing.router import router as billing_router
from certame.board.router import router as board_router
from certame.catalog.router import router as catalog_router
from certame.chat.router import router as chat_router
from certame.checklists.router import router as checklists_router
from certame.core.body_limit import BodyLimitMiddleware
from certame.core.error_handlers import register_error_handlers
from certame.core.logs import RequestLogMiddleware
from certame.core.schemas import ErrorResponse
from certame.core.services import Services
from certame.dashboard.router import router as dashboard_router
from certame.digests.router import router as digests_router
from certame.health.router import router as health_router
from certame.idempotency.routing import add_idempotency_keys
from certame.ingestion.router import router as ingestion_router
from certame.manual_cards.router import router as manual_cards_router
from certame.market.router import router as market_router
from certame.matching.feed_router import router as feed_router
from certame.matching.router import router as matching_router
from certame.notice_details.router import router as notice_details_router
from certame.organizations.router import router as organizations_router
from certame.outcomes.router import router as outcomes_router
from certame.overview.router import router as overview_router
from certame.price_sheets.router import router as price_sheets_router
from certame.prices.router import router as prices_router
from certame.privacy.router import router as privacy_router
from certame.proposals.profile_router import router as profile_router
from certame.proposals.router import router as proposals_router
from certame.reference.router import router as reference_router
from certame.search.router import router as search_router
from certame.shares.router import router as shares_router
from certame.shortlists.router import router as shortlists_router
from certame.summaries.router import router as summaries_router
from certame.tasks.router import router as tasks_router
from certame.vault.router import router as vault_router

MAX_EXTERNAL_CALL_COUNT = 64
# Python runs one thread at a time, so more would only slow the other requests.
MAX_EXPENSIVE_REQUEST_COUNT = 2
MAX_MAIL_CALL_COUNT = 64
# A request is tested against each route in order, so the most used ones come first.
ROUTERS = (
    feed_router,
    board_router,
    search_router,
    notice_details_router,
    health_router,
    reference_router,
    accounts_router,
    organizations_router,
    billing_router,
    alerts_router,
    attachments_router,
    catalog_router,
    matching_router,
    vault_router,
    manual_cards_router,
    checklists_router,
    profile_router,
    proposals_router,
    tasks_router,
    price_sheets_router,
    annotations_router,
    shares_router,
    shortlists_router,
    ingestion_router,
    dashboard_router,
    agenda_router,
    digests_router,
    overview_router,
    summaries_router,
    prices_router,
    chat_router,
    market_router,
    outcomes_router,
    privacy_router,
)


def create_api() -> FastAPI:
    """Return the routes without services, which is enough to describe them in OpenAPI."""
    app = FastAPI(
        title="Certame",
        version="1.0.0",
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(add_idempotency_keys(router))
    return app


def create_app(services: Services) -> FastAPI:
    app = create_api()
    attach_services(app, services)
    return app


def attach_services(app: FastAPI, services: Services) -> None:
    app.state.services = services
    app.state.database_semaphore = anyio.Semaphore(services.settings.database_pool_size)
    app.state.external_call_limiter = anyio.CapacityLimiter(MAX_EXTERNAL_CALL_COUNT)
    app.state.expensive_request_semaphore = anyio.Semaphore(MAX_EXPENSIVE_REQUEST_COUNT)
    app.state.attachment_request_semaphore = anyio.Semaphore(MAX_ATTACHMENT_REQUEST_COUNT)
    app.state.mail_limiter = anyio.CapacityLimiter(MAX_MAIL_CALL_COUNT)
