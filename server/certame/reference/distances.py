"""Straight-line distances between municipal seats, in whole kilometers."""

import math
from collections.abc import Mapping
from functools import cache, lru_cache
from typing import Annotated

from pydantic import Field

from certame.reference.tables import read_table

EARTH_RADIUS_KM = 6371
MAX_RADIUS_KM = 2000

RadiusKm = Annotated[int, Field(ge=1, le=MAX_RADIUS_KM)]


def get_distance_km(origin_code: str | None, municipality_code: str | None) -> int | None:
    """Return None when either code is absent or unknown."""
    coordinates = _load_coordinates()
    if origin_code not in coordinates or municipality_code not in coordinates:
        return None
    return _compute_haversine_km(coordinates[origin_code], coordinates[municipality_code])


@lru_cache(maxsize=64)
def get_distances_km(origin_code: str) -> Mapping[str, int]:
    """Return the distance from `origin_code` to every municipality, by code."""
    coordinates = _load_coordinates()
    origin = coordinates[origin_code]
    return {code: _compute_haversine_km(origin, point) for code, point in coordinates.items()}


def find_codes_within(origin_code: str, radius_km: int) -> list[str]:
    """Return the municipalities at most `radius_km` from `origin_code`, itself included."""
    return [
        code for code, distance in get_distances_km(origin_code).items() if distance <= radius_km
    ]


def _compute_haversine_km(origin: tuple[float, float], destination: tuple[float, float]) -> int:
    origin_latitude, origin_longitude = origin
    latitude, longitude = destination
    haversine = (
        math.sin((latitude - origin_latitude) / 2) ** 2
        + math.cos(origin_latitude)
        * math.cos(latitude)
        * math.sin((longitude - origin_longitude) / 2) ** 2
    )
    return round(2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine)))


@cache
def _load_coordinates() -> dict[str, tuple[float, float]]:
    """Return the latitude and longitude of each seat in radians, by code."""
    return {
        row["code"]: (math.radians(float(row["latitude"])), math.radians(float(row["longitude"])))
        for row in read_table("coordinates.tsv")
    }
