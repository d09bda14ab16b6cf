import pytest

from tests.notice_factories import create_notice

DESCRIPTIONS = [
    "PÃO FRANCÊS 50 g",
    "Pneu 175/70 R13",
    "Açúcar cristal",
    "Sabão em pó",
    "Pneus de moto",
]


@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ("pao frances", [1]),
        ("PÃES", [1]),
        ("acu", [3]),
        ("pneus", [2, 5]),
        ("pneu 175", [2]),
        ("4", [4]),
        ("item 5", [5]),
        ("bao", []),
        ("(.*", [1, 2, 3, 4, 5]),
    ],
)
def test_items_are_found_by_word_prefixes_or_number(
    session, client, viewer, query, expected_numbers
):
    notice = create_notice(session, DESCRIPTIONS)

    response = client.get(
        f"/notices/{notice.id}/items", params={"q": query}, headers=viewer.headers
    )

    assert [item["number"] for item in response.json()["items"]] == expected_numbers
