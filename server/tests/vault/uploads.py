import base64

from pydantic import SecretStr

OTHER_KEY = SecretStr(base64.urlsafe_b64encode(b"x" * 32).decode())
PDF = b"%PDF-1.7\nconfidential certificate"
FIELDS = {"type": "tax_certificate", "title": "Certidão federal", "issued_at": "2027-01-04"}


def upload_document(client, actor, content=PDF, path="/documents", **fields):
    return client.post(
        path,
        headers=actor.headers,
        data=FIELDS | fields,
        files={"file": ("certidao.pdf", content, "application/pdf")},
    )


def list_stored_files(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]
