"""The user's own data, for access and portability under the LGPD."""

from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Executable, Select, or_, select
from sqlalchemy.orm import Session

from certame.accounts.models import CalendarToken, User
from certame.accounts.schemas import UserResponse
from certame.alerts.inbox import describe_alert
from certame.alerts.models import Alert
from certame.alerts.preferences import list_disabled_kinds
from certame.annotations.models import Annotation
from certame.billing.models import PurchaseIntent, Subscription
from certame.board.models import FieldChange, MoveConflict, Opportunity, StageLog
from certame.board.task_models import Task
from certame.chat.models import ChatMessage
from certame.digests.models import DigestSubscription
from certame.matching.models import MatchView
from certame.notices.models import Notice
from certame.organizations.models import Member, Organization, Role
from certame.price_sheets.models import SheetChange
from certame.proposals.models import BundleDownload, CompanyProfile, DeclarationConfirmation
from certame.proposals.profiles import describe_profile
from certame.shares.models import Share
from certame.vault.models import Document, DocumentVersion

TASK_USER_COLUMNS = (Task.created_by, Task.assignee_id, Task.completed_by)


def export_account(session: Session, user: User) -> bytes:
    """Return a JSON document. It includes what the user wrote in organizations since left."""
    notice_id = Notice.id.label("notice_id")
    statements: dict[str, Executable] = {
        "organizations": select(Organization.id, Organization.legal_name, Member.role)
        .join(Member)
        .where(Member.user_id == user.id),
        "annotations": select(
            Annotation.org_id, Annotation.notice_id, Annotation.body, Annotation.created_at
        ).where(Annotation.author_id == user.id, ~Annotation.is_deleted),
        "shares": select(Share.org_id, notice_id, Share.message, Share.created_at)
        .join(Share.notice)
        .where(Share.from_user == user.id),
        "moves": select(Opportunity.org_id, notice_id, StageLog.to_stage, StageLog.at)
        .join(Opportunity.notice)
        .join(StageLog, StageLog.opportunity_id == Opportunity.id)
        .where(StageLog.by_user == user.id),
        "match_views": select(MatchView.org_id, notice_id, MatchView.seen_at)
        .join(Notice, (Notice.tender_id == MatchView.tender_id) & Notice.is_listed)
        .where(MatchView.user_id == user.id),
        "card_changes": select(
            Opportunity.org_id, notice_id, FieldChange.field, FieldChange.new_value, FieldChange.at
        )
        .join(Opportunity.notice)
        .join(FieldChange, FieldChange.opportunity_id == Opportunity.id)
        .where(FieldChange.by_user == user.id),
        "sheet_changes": select(
            Opportunity.org_id,
            notice_id,
            SheetChange.item_number,
            SheetChange.lot,
            SheetChange.new_values,
            SheetChange.at,
        )
        .join(Opportunity.notice)
        .join(SheetChange, SheetChange.opportunity_id == Opportunity.id)
        .where(SheetChange.by_user == user.id)
        .order_by(SheetChange.revision),
        "move_conflicts": select(
            Opportunity.org_id,
            notice_id,
            MoveConflict.to_stage,
            MoveConflict.bid_value,
            MoveConflict.awarded_value,
            MoveConflict.reason,
            MoveConflict.created_at,
        )
        .join(Opportunity.notice)
        .join(MoveConflict, MoveConflict.opportunity_id == Opportunity.id)
        .where(MoveConflict.user_id == user.id),
        "tasks": select(
            Task.org_id, notice_id, Task.title, Task.due_at, Task.completed_at, Task.created_at
        )
        .join_from(Task, Opportunity)
        .join(Opportunity.notice)
        .where(or_(*(column == user.id for column in TASK_USER_COLUMNS)))
        .order_by(Task.sequence),
        "calendar_subscriptions": select(
            CalendarToken.created_at, CalendarToken.last_read_at
        ).where(CalendarToken.user_id == user.id),
        "digest_subscriptions": select(DigestSubscription.is_enabled).filter_by(user_id=user.id),
        "declarations": select(
            Opportunity.org_id,
            notice_id,
            DeclarationConfirmation.kind,
            DeclarationConfirmation.text,
            DeclarationConfirmation.confirmed_at,
        )
        .join(Opportunity.notice)
        .join(DeclarationConfirmation, DeclarationConfirmation.opportunity_id == Opportunity.id)
        .where(DeclarationConfirmation.confirmed_by == user.id),
        "bundle_downloads": select(
            Opportunity.org_id, notice_id, BundleDownload.file_names, BundleDownload.downloaded_at
        )
        .join(Opportunity.notice)
        .join(BundleDownload, BundleDownload.opportunity_id == Opportunity.id)
        .where(BundleDownload.user_id == user.id)
        .order_by(BundleDownload.id),
        "document_uploads": _select_uploads(Document, user.id).union_all(
            _select_uploads(DocumentVersion, user.id).join_from(DocumentVersion, Document)
        ),
        "chat_messages": select(
            ChatMessage.org_id, ChatMessage.role, ChatMessage.text, ChatMessage.created_at
        )
        .where(ChatMessage.user_id == user.id)
        .order_by(ChatMessage.sequence),
        "subscriptions": select(
            Subscription.store,
            Subscription.plan,
            Subscription.state,
            Subscription.expires_at,
            Subscription.org_ids,
        ).where(Subscription.buyer_id == user.id),
        "purchase_intents": select(
            PurchaseIntent.org_id, PurchaseIntent.plan, PurchaseIntent.pending_since
        ).where(PurchaseIntent.buyer_id == user.id),
    }
    sections = {
        name: [dict(row) for row in session.execute(statement).mappings()]
        for name, statement in statements.items()
    }
    alerts = session.scalars(select(Alert).filter_by(user_id=user.id).order_by(Alert.created_at))
    profiles = session.scalars(
        select(CompanyProfile)
        .join(Member, Member.org_id == CompanyProfile.org_id)
        .where(Member.user_id == user.id, Member.role == Role.OWNER)
    )
    document = {
        "account": UserResponse.model_validate(user),
        **sections,
        "company_profiles": [
            {"org_id": profile.org_id, **dict(describe_profile(profile))} for profile in profiles
        ],
        "alerts": [describe_alert(alert) for alert in alerts],
        "alert_preferences": {"disabled_kinds": list_disabled_kinds(session, user.id)},
    }
    return to_json(document, indent=2)


def _select_uploads(
    model: type[Document | DocumentVersion], user_id: UUID
) -> Select[*tuple[Any, ...]]:
    return select(Document.org_id, model.title, model.issued_at, model.uploaded_at).where(
        model.uploaded_by == user_id
    )
