"""Advisory locks that order the writers of matches. Each lasts until the transaction ends.

A batch of notices reads every rule, and a rescore reads every open notice. If the two overlapped,
a new rule and a new notice could miss each other. Rescores of different organizations can overlap.
"""

from uuid import UUID

from sqlalchemy.orm import Session

from certame.core.locks import acquire_advisory_lock

ALL_MATCHES_LOCK_NAME = "matches"


def lock_all_matches(session: Session) -> None:
    acquire_advisory_lock(session, ALL_MATCHES_LOCK_NAME)


def lock_organization_matches(session: Session, org_id: UUID) -> None:
    acquire_advisory_lock(session, f"matches:{org_id}")
    acquire_advisory_lock(session, ALL_MATCHES_LOCK_NAME, is_shared=True)
