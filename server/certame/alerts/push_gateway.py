from certame.core.ports.push import PushService
from certame.core.settings import Settings


def create_push_service(settings: Settings) -> PushService:
    return object()
