import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote, urlsplit

from certame.core.ports.mail import Email, MailDeliveryError
from certame.core.settings import Settings

TIMEOUT_SECONDS = 10
# The limit of RFC 5322. At the default of 78, a long URL in a header becomes encoded words, which
# mail programs do not read as an address.
MAX_HEADER_LINE_LENGTH = 998


class SmtpMailer:
    """Sends through SMTP_URL. `smtps://` is implicit TLS; `smtp://user:password@` uses STARTTLS."""

    def __init__(self, settings: Settings) -> None:
        self._url = settings.smtp_url
        self._domain = urlsplit(settings.public_url).hostname
        self._sender = settings.mail_sender or f"Certame <nao-responda@{self._domain}>"

    def send(self, email: Email) -> None:
        try:
            with self._open_connection() as connection:
                if self._url.username:
                    if self._url.scheme == "smtp":
                        connection.starttls(context=ssl.create_default_context())
                    connection.login(unquote(self._url.username), unquote(self._url.password or ""))
                connection.send_message(self._build_message(email))
        except OSError as error:
            raise MailDeliveryError(f"SMTP host {self._url.host} failed: {error}") from error

    def _open_connection(self) -> smtplib.SMTP:
        # Port 0 makes smtplib use the default port of the scheme.
        host, port = self._url.host or "", self._url.port or 0
        if self._url.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                host, port, self._domain, timeout=TIMEOUT_SECONDS, context=context
            )
        return smtplib.SMTP(host, port, self._domain, timeout=TIMEOUT_SECONDS)

    def _build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = email.recipient
        # The subject can hold a user's text, and a header cannot hold any kind of line break.
        message["Subject"] = " ".join(email.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._domain)
        for name, value in email.headers.items():
            message[name] = value
        message.set_content(email.text)
        message.add_alternative(email.html, subtype="html")
        message.policy = message.policy.clone(max_line_length=MAX_HEADER_LINE_LENGTH)
        return message
