from sqlalchemy import BigInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base


class SearchWord(Base):
    """A word that notices use, for completions and corrections."""

    __tablename__ = "search_words"

    # Byte order lets the index find the tokens that start with a prefix.
    token: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # In lowercase, with its accents.
    spelling: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # A weight, not an exact count: a notice counts again each time that it is indexed.
    notice_count: Mapped[int] = mapped_column(BigInteger)
