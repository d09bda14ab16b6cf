"""The text of the exported spreadsheet, in each language."""

from certame.accounts.models import Language
from certame.board.models import Stage

SHEET_NAMES = {Language.PORTUGUESE: "Oportunidades", Language.ENGLISH: "Opportunities"}
STAGE_LABELS = {
    Language.PORTUGUESE: {
        Stage.MONITORING: "Monitorando",
        Stage.ANALYSIS: "Análise",
        Stage.PREPARING: "Preparando",
        Stage.SUBMITTED: "Enviada",
        Stage.AWARDED: "Ganha",
        Stage.LOST: "Perdida",
        Stage.DROPPED: "Descartada",
    },
    Language.ENGLISH: {stage: stage.value.capitalize() for stage in Stage},
}
