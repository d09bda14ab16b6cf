from typing import Protocol


class PurchaseVerifier(Protocol): ...
