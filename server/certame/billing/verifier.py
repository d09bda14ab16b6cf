from certame.core.ports.purchases import PurchaseVerifier
from certame.core.settings import Settings


def create_purchase_verifier(settings: Settings) -> PurchaseVerifier:
    return object()
