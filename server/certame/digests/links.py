"""The addresses in a digest, and the web pages behind them."""

from dataclasses import dataclass
from urllib.parse import quote, urlencode
from uuid import UUID

from certame.accounts.models import Language
from certame.core.settings import Settings
from certame.digests.schemas import AppScreen

OPEN_PATH = "/links/digest/open"
UNSUBSCRIBE_PATH = "/links/digest/unsubscribe"


@dataclass(frozen=True)
class AppTarget:
    screen: AppScreen
    org_id: UUID | None = None
    target_id: str | UUID | None = None

    def build_app_url(self) -> str:
        path = f"/{quote(str(self.target_id), safe='')}" if self.target_id else ""
        query = f"?organization={self.org_id}" if self.org_id else ""
        return f"certame://{self.screen}{path}{query}"

    def build_web_url(self, settings: Settings, language: Language) -> str:
        query = {name: value for name, value in vars(self).items() if value}
        return f"{settings.public_url}{OPEN_PATH}?{urlencode(query | {'language': language})}"


def build_unsubscribe_url(settings: Settings, token: str, language: Language) -> str:
    query = urlencode({"language": language, "token": token})
    return f"{settings.public_url}{UNSUBSCRIBE_PATH}?{query}"
