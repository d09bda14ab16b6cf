from typing import Protocol


class PushService(Protocol): ...
