"""The production implementations of the services."""

from certame.ai.service import ProductionAiService
from certame.alerts.push_gateway import create_push_service
from certame.attachments.downloader import PortalAttachmentDownloader
from certame.billing.verifier import create_purchase_verifier
from certame.core.database import create_database_engine, create_session_factory
from certame.core.services import Services
from certame.core.settings import Settings
from certame.core.smtp import SmtpMailer


def create_services(settings: Settings, statement_timeout_seconds: int = 0) -> Services:
    engine = create_database_engine(
        settings.database_url, settings.database_pool_size, statement_timeout_seconds
    )
    return Services(
        settings=settings,
        engine=engine,
        session_factory=create_session_factory(engine),
        mailer=SmtpMailer(settings),
        push=create_push_service(settings),
        ai=ProductionAiService(settings),
        purchase_verifier=create_purchase_verifier(settings),
        attachment_downloader=PortalAttachmentDownloader(settings),
    )
