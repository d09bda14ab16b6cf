"""Statistics of weighted votes for a price. A vote holds the price's logarithm."""

from bisect import bisect_left
from collections import defaultdict
from itertools import accumulate
from math import exp

# The logarithm of a price, and its weight.
Vote = tuple[float, float]

# Votes within about 25% of a price support it.
BANDWIDTH = 0.25
BIN_WIDTH = 0.04
START_QUANTILES = (0.15, 0.3, 0.5, 0.7, 0.85)
SHIFT_COUNT = 3


class Votes:
    def __init__(self, votes: list[Vote]) -> None:
        self.votes = sorted(votes)
        self.cumulative_weights = list(accumulate(weight for _, weight in self.votes))
        self.total_weight = self.cumulative_weights[-1]

    def find_quantile(self, share: float) -> float:
        index = bisect_left(self.cumulative_weights, share * self.total_weight)
        return self.votes[min(index, len(self.votes) - 1)][0]

    def find_mode(self) -> float:
        """Return the value with the most weight near it, by mean shift from the best quantile."""
        bins = _merge_neighbors(self.votes)
        starts = map(self.find_quantile, START_QUANTILES)
        mode = max(starts, key=lambda start: _measure_support(bins, start)[0])
        for _ in range(SHIFT_COUNT):
            mode = _measure_support(bins, mode)[1]
        return mode

    def measure_tail_share(self, value: float) -> float:
        """Return the largest share that can be cut from each end without cutting `value`."""
        lower_weight = sum(weight for vote, weight in self.votes if vote <= value)
        upper_weight = sum(weight for vote, weight in self.votes if vote >= value)
        return min(lower_weight, upper_weight) / self.total_weight


def _merge_neighbors(votes: list[Vote]) -> list[Vote]:
    """Replace the votes of each narrow bin by their mean, so that there are fewer to weigh."""
    weights: dict[float, float] = defaultdict(float)
    moments: dict[float, float] = defaultdict(float)
    for value, weight in votes:
        weights[value // BIN_WIDTH] += weight
        moments[value // BIN_WIDTH] += weight * value
    return [(moments[index] / weight, weight) for index, weight in weights.items()]


def _measure_support(votes: list[Vote], center: float) -> tuple[float, float]:
    """Return the weight near `center`, and the mean of the votes that make it up."""
    support = moment = 0.0
    for value, weight in votes:
        near_weight = weight * exp(-(((value - center) / BANDWIDTH) ** 2))
        support += near_weight
        moment += near_weight * value
    return support, moment / support
