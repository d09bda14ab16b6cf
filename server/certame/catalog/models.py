from sqlalchemy import CHAR
from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, OrganizationKey, UuidKey


class CatalogItem(Base):
    __tablename__ = "catalog_items"

    id: Mapped[UuidKey]
    org_id: Mapped[OrganizationKey] = mapped_column(index=True)
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    unit: Mapped[str] = mapped_column(default="")
    cnae: Mapped[str | None] = mapped_column(CHAR(7))
