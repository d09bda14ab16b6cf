"""The mechanism, on one route. tests/api/test_edits.py covers every other route."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from certame.core.edits import resolve_changes
from certame.matching.schemas import RuleEdit, RuleRequest
from tests.faults.synchronization import block_writes, count_blocked_statements, wait_until
from tests.responses import get_error

LEGAL_NAME = "Alvorada Higiene Ltda"


@pytest.fixture
def edit_organization(client, owner):
    return lambda **body: client.patch("/organization", json=body, headers=owner.headers)


@pytest.fixture
def resize_from_micro(edit_organization):
    edit_organization(size="micro")
    return lambda size, **body: edit_organization(size=size, previous={"size": "micro"}, **body)


def test_edits_of_different_fields_are_both_kept(edit_organization, resize_from_micro):
    resize_from_micro("large")

    result = edit_organization(legal_name="Beta", previous={"legal_name": LEGAL_NAME}).json()

    assert (result["legal_name"], result["size"]) == ("Beta", "large")


def test_second_edit_of_a_field_reports_both_values(resize_from_micro):
    resize_from_micro("large")

    response = resize_from_micro("medium")

    assert get_error(response) == (409, "edit_conflict")
    assert response.json()["conflicts"] == [
        {"field": "size", "current_value": "large", "requested_value": "medium"}
    ]


def test_conflict_stores_none_of_the_other_changes(edit_organization, resize_from_micro):
    resize_from_micro("large")

    resize_from_micro("medium", legal_name="Beta")

    assert edit_organization().json()["legal_name"] == LEGAL_NAME


def test_repeated_edit_is_no_conflict(resize_from_micro):
    resize_from_micro("large")

    assert resize_from_micro("large").status_code == 200


def test_required_field_cannot_be_set_to_null(edit_organization):
    assert get_error(edit_organization(legal_name=None)) == (422, "invalid_request")


def test_one_of_two_simultaneous_edits_conflicts(resize_from_micro, concurrent_client, engine):
    with ThreadPoolExecutor() as executor, block_writes(engine, "organizations"):
        edits = [executor.submit(resize_from_micro, size) for size in ("medium", "large")]
        wait_until(lambda: count_blocked_statements(engine) == 2)

    assert sorted(edit.result().status_code for edit in edits) == [200, 409]


def test_list_gets_the_additions_and_removals_of_both_users():
    edit = RuleEdit(ufs=["MG", "RJ", "BA"], previous={"ufs": ["SP", "MG", "RJ"]})

    changes = resolve_changes(edit, RuleRequest(ufs=["SP", "MG", "PR"]))

    assert changes == {"ufs": ["MG", "PR", "BA"]}


def test_amount_is_compared_by_value():
    edit = RuleEdit(min_value="5", previous={"min_value": "1000.00"})

    assert resolve_changes(edit, RuleRequest(min_value="1000")) == {"min_value": 5}
