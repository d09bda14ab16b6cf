"""Server settings, read from the environment or from `.env` in the server directory."""

import base64
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    AnyUrl,
    BeforeValidator,
    Field,
    FilePath,
    SecretStr,
    UrlConstraints,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

# The app's bundle id on iOS and package name on Android.
APPLICATION_ID = "br.com.certame"
SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
ENCRYPTION_KEY_BYTE_COUNT = 32

PortalName = Literal["pncp", "compras_gov", "pcp"]


def split_names(value: object) -> object:
    if isinstance(value, str):
        return [name.strip() for name in value.split(",") if name.strip()]
    return value


def validate_database_url(url: str) -> str:
    try:
        make_url(url)
    except (ArgumentError, ValueError):
        # The parser's own message can quote the password.
        raise ValueError("expected postgresql://user:password@host/database") from None
    return url


def decode_key(key: SecretStr) -> bytes:
    return base64.urlsafe_b64decode(key.get_secret_value() + "==")


def validate_encryption_key(key: SecretStr) -> SecretStr:
    byte_count = len(decode_key(key))
    if byte_count != ENCRYPTION_KEY_BYTE_COUNT:
        raise ValueError(f"expected 32 bytes in URL-safe base64, got {byte_count}")
    return key


EncryptionKey = Annotated[SecretStr, AfterValidator(validate_encryption_key)]
BaseUrl = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY / ".env", extra="ignore")

    database_url: Annotated[str, AfterValidator(validate_database_url)]
    jwt_secret: SecretStr = Field(min_length=32)
    vault_encryption_key: EncryptionKey
    # Required unless there is a bucket.
    storage_directory: Path | None
    public_url: BaseUrl
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]

    # Decrypts only. See `rotate-vault-key`.
    vault_secondary_key: EncryptionKey | None = None
    s3_endpoint_url: BaseUrl | None = None
    s3_bucket: str | None = None
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None
    s3_region: str = "us-east-1"

    mail_sender: str | None = None
    database_pool_size: int = Field(default=15, ge=1, le=30)
    item_retention_days: int = Field(default=365, ge=90, le=36_500)
    hourly_expensive_requests_per_user: int = Field(default=1200, ge=1)
    hourly_auth_requests_per_client: int = Field(default=120, ge=1)

    enabled_portals: Annotated[list[PortalName], NoDecode, BeforeValidator(split_names)] = ["pncp"]
    portal_user_agent: str = "Certame/1.0"
    pncp_base_url: BaseUrl = "https://www.pncp.gov.br"
    pncp_request_interval_seconds: float = Field(default=3, ge=0)
    pncp_retry_delay_seconds: float = Field(default=5, ge=0)
    compras_gov_base_url: BaseUrl = "https://dadosabertos.compras.gov.br"
    compras_gov_request_interval_seconds: float = Field(default=2, ge=0)
    compras_gov_retry_delay_seconds: float = Field(default=5, ge=0)
    pcp_base_url: BaseUrl = "https://compras.api.portaldecompraspublicas.com.br"
    pcp_request_interval_seconds: float = Field(default=1, ge=0)
    pcp_retry_delay_seconds: float = Field(default=5, ge=0)

    push_gateway_url: BaseUrl | None = None
    push_gateway_token: SecretStr | None = None
    push_apns_sandbox: bool = False

    ai_base_url: BaseUrl | None = None
    ai_api_key: SecretStr | None = None
    ai_model: str = "default"
    ai_timeout_seconds: float = Field(default=45, gt=0)
    ai_daily_question_limit: int = Field(default=200, ge=1)

    app_store_issuer_id: str | None = None
    app_store_key_id: str | None = None
    app_store_private_key_file: FilePath | None = None
    app_store_root_certificate_file: FilePath | None = None
    google_play_service_account_file: FilePath | None = None
    google_play_notification_email: str | None = None
    allow_test_purchases: bool = False

    @model_validator(mode="before")
    @classmethod
    def drop_empty_values(cls, values: dict[str, object]) -> dict[str, object]:
        """Treat an empty setting as unset, except that an empty ENABLED_PORTALS enables none."""
        defaults = {"storage_directory": None} if values.get("s3_bucket") else {}
        return defaults | {
            name: value
            for name, value in values.items()
            if value != "" or name == "enabled_portals"
        }

    @model_validator(mode="after")
    def require_complete_groups(self) -> Self:
        for prefix in ("app_store_", "google_play_", "s3_"):
            values = {
                name: value
                for name, value in self
                if name.startswith(prefix) and name != "s3_region"
            }
            missing_names = [name for name, value in values.items() if value is None]
            if 0 < len(missing_names) < len(values):
                raise ValidationError.from_exception_data(
                    "Settings",
                    [{"type": "missing", "loc": (name,), "input": None} for name in missing_names],
                )
        return self

    def get_vault_key(self) -> bytes:
        return decode_key(self.vault_encryption_key)

    def list_vault_keys(self) -> list[bytes]:
        keys = (self.vault_encryption_key, self.vault_secondary_key)
        return [decode_key(key) for key in keys if key]
