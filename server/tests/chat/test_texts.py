import json
from string import Formatter

import pytest

from certame.accounts.models import Language
from certame.chat.texts import load_texts
from certame.core.settings import SERVER_DIRECTORY
from certame.notices.models import NoticeStatus
from certame.summaries.findings import FactField
from certame.summaries.models import SummaryStatus
from certame.vault.models import DocumentSubtype, DocumentType
from certame.vault.requirements import RequirementState


def list_placeholders(language):
    return {
        (section, key): {field for _, field, _, _ in Formatter().parse(template) if field}
        for section, templates in load_texts(language).items()
        for key, template in templates.items()
    }


def test_languages_have_the_same_keys_and_placeholders():
    assert list_placeholders(Language.PORTUGUESE) == list_placeholders(Language.ENGLISH)


@pytest.mark.parametrize(
    ("section", "values"),
    [
        ("fields", {*FactField}),
        ("states", {*RequirementState}),
        ("requirements", {*DocumentType, *DocumentSubtype}),
        ("statuses", {*NoticeStatus} - {NoticeStatus.OPEN}),
        ("coverage", {*SummaryStatus} - {SummaryStatus.READY}),
    ],
)
def test_every_value_has_a_text(section, values):
    assert values <= load_texts(Language.PORTUGUESE)[section].keys()


@pytest.mark.parametrize("language", Language)
def test_documents_have_the_names_that_the_app_shows(language):
    path = SERVER_DIRECTORY.parent / "src" / "locales" / language / "vault.json"
    app_texts = json.loads(path.read_text(encoding="utf-8"))

    assert load_texts(language)["requirements"] == app_texts["kinds"]
