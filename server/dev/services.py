"""Settings and services of the dev server: production, with stand-ins for outside systems."""

import base64
import os
from dataclasses import replace

from certame.core.services import Services
from certame.core.settings import SERVER_DIRECTORY, Settings
from certame.production import create_services
from dev.database import get_database_url
from dev.fakes.attachments import FakeAttachmentDownloader
from dev.fakes.purchases import FakePurchaseVerifier
from dev.fakes.push import FakePushService

DEFAULT_SETTINGS = {
    "jwt_secret": "development-secret-that-protects-nothing",
    "vault_encryption_key": base64.urlsafe_b64encode(bytes(32)).decode(),
    "storage_directory": str(SERVER_DIRECTORY / ".dev-data"),
    "public_url": "http://127.0.0.1:8000",
    "smtp_url": "smtp://127.0.0.1:2525",
    # Every dev request comes from one address.
    "hourly_auth_requests_per_client": "100000",
}


def load_dev_settings(*, is_live: bool) -> Settings:
    values = {name: os.environ.get(name.upper(), value) for name, value in DEFAULT_SETTINGS.items()}
    portal_settings = {} if is_live else {"enabled_portals": []}
    return Settings(database_url=get_database_url(), **values, **portal_settings)


def create_dev_services(*, is_live: bool = False) -> Services:
    settings = load_dev_settings(is_live=is_live)
    services = replace(
        create_services(settings),
        push=FakePushService(),
        purchase_verifier=FakePurchaseVerifier(),
    )
    if not is_live:
        services = replace(services, attachment_downloader=FakeAttachmentDownloader())
    return services
