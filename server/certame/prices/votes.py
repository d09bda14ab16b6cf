"""Statistics of weighted votes for a price. A vote holds the price's logarithm."""

from bisect import bisect_left
from itertools import accumulate
from math import exp

# The logarithm of a price, and its weight.
Vote = tuple[float, float]

# Votes within about 25% of a price support it.
BANDWIDTH = 0.25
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
        starts = map(self.find_quantile, START_QUANTILES)
        mode = max(starts, key=lambda start: self._measure_support(start)[0])
        for _ in range(SHIFT_COUNT):
            mode = self._measure_support(mode)[1]
        return mode

    def measure_tail_share(self, value: float) -> float:
        """Return the largest share that can be cut from each end without cutting `value`."""
        lower_weight = sum(weight for vote, weight in self.votes if vote <= value)
        upper_weight = sum(weight for vote, weight in self.votes if vote >= value)
        return min(lower_weight, upper_weight) / self.total_weight

    def _measure_support(self, center: float) -> tuple[float, float]:
        """Return the weight near `center`, and the mean of the votes that make it up."""
        support = moment = 0.0
        for value, weight in self.votes:
            near_weight = weight * exp(-(((value - center) / BANDWIDTH) ** 2))
            support += near_weight
            moment += near_weight * value
        return support, moment / support
