import pytest

from certame.reference.distances import find_codes_within, get_distance_km
from certame.reference.tables import read_table

BELO_HORIZONTE = "3106200"
BETIM = "3106705"
SAO_PAULO = "3550308"


@pytest.mark.parametrize(
    ("code", "expected_km"), [(BELO_HORIZONTE, 0), (BETIM, 29), (SAO_PAULO, 491)]
)
def test_distance_is_the_straight_line_between_seats(code, expected_km):
    assert get_distance_km(BELO_HORIZONTE, code) == expected_km


@pytest.mark.parametrize("code", [None, "9999999"])
def test_distance_to_an_unknown_municipality_is_unknown(code):
    assert get_distance_km(BELO_HORIZONTE, code) is None


def test_radius_includes_its_origin_and_its_boundary():
    assert {BELO_HORIZONTE, BETIM} <= set(find_codes_within(BELO_HORIZONTE, 29))


def test_radius_excludes_a_municipality_beyond_it():
    assert BETIM not in find_codes_within(BELO_HORIZONTE, 28)


def test_every_municipality_has_coordinates():
    codes = {row["code"] for row in read_table("municipalities.tsv")}

    assert codes == {row["code"] for row in read_table("coordinates.tsv")}
