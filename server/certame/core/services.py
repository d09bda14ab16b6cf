from dataclasses import dataclass

from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from certame.core.ports.ai import AiService
from certame.core.ports.attachments import AttachmentDownloader
from certame.core.ports.mail import Mailer
from certame.core.ports.purchases import PurchaseVerifier
from certame.core.ports.push import PushService
from certame.core.settings import Settings


@dataclass(frozen=True)
class Services:
    """Everything outside the process. An entry point passes it to the API and the worker."""

    settings: Settings
    engine: Engine
    session_factory: sessionmaker[Session]
    mailer: Mailer
    push: PushService
    ai: AiService
    purchase_verifier: PurchaseVerifier
    attachment_downloader: AttachmentDownloader
