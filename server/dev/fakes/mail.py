from certame.core.ports.mail import Email, MailDeliveryError


class FakeMailer:
    def __init__(self) -> None:
        self.is_available = True
        self.sent_emails: list[Email] = []

    def send(self, email: Email) -> None:
        if not self.is_available:
            raise MailDeliveryError("is_available is False.")
        self.sent_emails.append(email)
