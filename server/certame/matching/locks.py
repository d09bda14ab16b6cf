"""Advisory locks that order the writers of matches. Each lasts until the transaction ends.

A batch of notices reads every rule, and a rescore reads every open notice. If the two overlapped,
a new rule and a new notice could miss each other. Rescores of different organizations can overlap.
"""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

ALL_MATCHES_KEY = func.hashtextextended("matches", 0)


def lock_all_matches(session: Session) -> None:
    session.execute(select(func.pg_advisory_xact_lock(ALL_MATCHES_KEY)))


def lock_organization_matches(session: Session, org_id: UUID) -> None:
    organization_key = func.hashtextextended(f"matches:{org_id}", 0)
    session.execute(select(func.pg_advisory_xact_lock(organization_key)))
    session.execute(select(func.pg_advisory_xact_lock_shared(ALL_MATCHES_KEY)))
