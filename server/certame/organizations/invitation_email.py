from certame.accounts.links import ActionContent
from certame.accounts.models import Language, User

INVITATION_LIFETIME_DAYS = 7


def build_invitation_content(inviter: User, legal_name: str) -> ActionContent:
    """Return the invitation's text, in the language of `inviter`."""
    if inviter.language == Language.ENGLISH:
        return ActionContent(
            Language.ENGLISH,
            title=f"Join {legal_name} on Certame",
            message=f"{inviter.name} invited you to follow the tenders of {legal_name}.",
            action_label="Accept the invitation",
            footnote=f"Open this e-mail on your phone within {INVITATION_LIFETIME_DAYS} days.",
        )
    return ActionContent(
        Language.PORTUGUESE,
        title=f"Convite de {legal_name} no Certame",
        message=f"{inviter.name} convidou você para acompanhar as licitações de {legal_name}.",
        action_label="Aceitar o convite",
        footnote=f"Abra este e-mail no seu celular em até {INVITATION_LIFETIME_DAYS} dias.",
    )
