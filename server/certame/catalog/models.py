from collections.abc import Mapping
from decimal import Decimal

from sqlalchemy import CHAR, Index
from sqlalchemy.orm import Mapped, mapped_column, validates

from certame.core.database import Base, OrganizationKey, UuidKey
from certame.core.text import fold_words
from certame.reference.lookup import build_lookup_text

MAX_ITEM_COUNT = 10_000
MAX_NAME_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 2000
LOOKUP_FIELDS = ("name", "description", "brand", "code")


class CatalogItem(Base):
    __tablename__ = "catalog_items"
    __table_args__ = (Index("ix_catalog_items_name", "org_id", "sort_name", "id"),)

    id: Mapped[UuidKey]
    org_id: Mapped[OrganizationKey]
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    unit: Mapped[str] = mapped_column(default="")
    cnae: Mapped[str | None] = mapped_column(CHAR(7))
    # What one unit costs the organization, in reais.
    cost: Mapped[Decimal | None]
    brand: Mapped[str] = mapped_column(default="", server_default="")
    # The organization's own code for the item.
    code: Mapped[str] = mapped_column(default="", server_default="")
    sort_name: Mapped[str]
    lookup_text: Mapped[str] = mapped_column(deferred=True)

    @validates(*LOOKUP_FIELDS)
    def update_derived_columns(self, key: str, value: str) -> str:
        texts = {name: getattr(self, name) or "" for name in LOOKUP_FIELDS} | {key: value}
        for name, derived_value in derive_columns(texts).items():
            setattr(self, name, derived_value)
        return value


def derive_columns(values: Mapping[str, str]) -> dict[str, str]:
    return {
        "sort_name": fold_words(values["name"])[:MAX_NAME_LENGTH],
        "lookup_text": build_lookup_text(" ".join(values[name] for name in LOOKUP_FIELDS)),
    }
