from certame.accounts.links import ActionContent
from certame.accounts.models import Language, LinkKind

MAGIC_LINK_CONTENTS = {
    Language.PORTUGUESE: ActionContent(
        Language.PORTUGUESE,
        title="Seu link para entrar no Certame",
        message="Abra este e-mail no seu celular e toque no botão para entrar.",
        action_label="Entrar no Certame",
        footnote="O link vale por 15 minutos e funciona uma vez. Se você não o pediu, ignore-o.",
    ),
    Language.ENGLISH: ActionContent(
        Language.ENGLISH,
        title="Your link to sign in to Certame",
        message="Open this e-mail on your phone and tap the button to sign in.",
        action_label="Sign in to Certame",
        footnote="The link works once, for 15 minutes. If you did not ask for it, ignore it.",
    ),
}

PASSWORD_RESET_CONTENTS = {
    Language.PORTUGUESE: ActionContent(
        Language.PORTUGUESE,
        title="Crie uma nova senha para o Certame",
        message="Abra este e-mail no seu celular e toque no botão para escolher outra senha.",
        action_label="Criar nova senha",
        footnote="O link vale por 15 minutos. Se você não o pediu, sua senha continua a mesma.",
    ),
    Language.ENGLISH: ActionContent(
        Language.ENGLISH,
        title="Create a new password for Certame",
        message="Open this e-mail on your phone and tap the button to choose another password.",
        action_label="Create a new password",
        footnote="The link works for 15 minutes. If you did not ask for it, nothing changes.",
    ),
}

EMAIL_VERIFICATION_CONTENTS = {
    Language.PORTUGUESE: ActionContent(
        Language.PORTUGUESE,
        title="Confirme seu e-mail no Certame",
        message="Abra este e-mail no celular em que você usa o Certame e toque no botão.",
        action_label="Confirmar meu e-mail",
        footnote="O link vale por 7 dias. Se você não criou uma conta, ignore-o.",
    ),
    Language.ENGLISH: ActionContent(
        Language.ENGLISH,
        title="Confirm your e-mail on Certame",
        message="Open this e-mail on the phone where you use Certame and tap the button.",
        action_label="Confirm my e-mail",
        footnote="The link works for 7 days. If you did not create an account, ignore it.",
    ),
}

EMAIL_CONTENTS = {
    LinkKind.MAGIC_LINK: MAGIC_LINK_CONTENTS,
    LinkKind.PASSWORD_RESET: PASSWORD_RESET_CONTENTS,
    LinkKind.EMAIL_VERIFICATION: EMAIL_VERIFICATION_CONTENTS,
}
