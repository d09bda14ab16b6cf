class FakePushService:
    def __init__(self) -> None:
        self.sent_messages: list[object] = []
