"""Ranks the prices among a photo's lines of text."""

import math
import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal

from orlio.ocr.amounts import Amount, parse_amounts
from orlio.ocr.labels import UNLABELED_WEIGHT, weigh_label
from orlio.ocr.text import Box, TextLine

MAX_CANDIDATE_COUNT = 4
MIN_CONFIDENCE = 0.5
# The headline is the photo's largest text. It is usually the price, so it needs less evidence.
MIN_HEADLINE_CONFIDENCE = 0.2
HEADLINE_HEIGHT_SHARE = 0.85
# A brand name is often larger than the price, so words count at this share of their height.
WORD_HEIGHT_WEIGHT = 0.6
# A redrawn superscript price is read more reliably than the original, so its vote counts more.
TYPESET_VOTE_WEIGHT = 4
# "$5" beside a reading of "$5.79" has most likely lost its cents.
TRUNCATED_VOTE_WEIGHT = 0.15
# Another reading of one printed amount is offered if it has this share of the best one's votes.
MIN_ALTERNATIVE_SHARE = 0.2
MIN_SCORE_SHARE = 0.08
# An amount in a corner loses this share of its score: it is likely on a neighboring tag.
CORNER_PENALTY = 0.3
# A lower price with this share of the score, within this many digit heights, is a markdown.
MIN_MARKDOWN_SCORE_SHARE = 0.75
MAX_MARKDOWN_GAP = 4
# From the center of the last dollar digit to that of the first cent digit, in digit heights.
MIN_CENTS_OFFSET = 0.25
MAX_CENTS_OFFSET = 1.1

DOLLARS_PATTERN = re.compile(r"(?<![\d.])\d{1,4}\.?$")
CENTS_PATTERN = re.compile(r"[.,]?\d\d")


@dataclass(frozen=True)
class PrintedPrice:
    """One amount on a tag. `votes` maps each value that was read to its share of the top vote."""

    votes: dict[Decimal, float]
    box: Box
    confidence: float
    label_weight: float
    score: float

    @property
    def value(self) -> Decimal:
        """The value with the most votes."""
        return max(self.votes, key=self.votes.__getitem__)


def extract_prices(
    lines: Sequence[TextLine], image_size: tuple[int, int], typeset_amounts: Sequence[Amount] = ()
) -> list[PrintedPrice]:
    """Return the likeliest prices first. `lines` may hold several readings of the same text."""
    amounts = [amount for line in [*lines, *_join_cents(lines)] for amount in parse_amounts(line)]
    headline_height = _measure_headline_height(lines)
    prices = []
    for readings in _group_by_position([*typeset_amounts, *amounts]):
        best = readings[0]
        is_headline = best.box.height >= HEADLINE_HEIGHT_SHARE * headline_height
        if best.confidence < (MIN_HEADLINE_CONFIDENCE if is_headline else MIN_CONFIDENCE):
            continue
        label_weights = (weigh_label(reading, lines) for reading in readings)
        label_weight = next(filter(None, label_weights), UNLABELED_WEIGHT)
        prominence = best.box.height * _weigh_position(best.box, image_size)
        score = prominence * label_weight * math.sqrt(best.confidence)
        votes = _count_votes(readings, typeset_amounts)
        prices.append(PrintedPrice(votes, best.box, best.confidence, label_weight, score))
    prices.sort(key=lambda price: -price.score)
    if len(prices) > 1 and _is_markdown(prices[1], prices[0]):
        prices[0], prices[1] = prices[1], prices[0]
    return prices


def list_candidates(prices: Sequence[PrintedPrice]) -> list[Decimal]:
    """Return the values to offer for the ranked `prices`, including doubtful readings."""
    if not prices:
        return []
    scored_values = [
        (price.score * share, value) for price in prices for value, share in price.votes.items()
    ]
    min_score = MIN_SCORE_SHARE * prices[0].score
    values = [value for score, value in sorted(scored_values, reverse=True) if score >= min_score]
    return list(dict.fromkeys([prices[0].value, *values]))[:MAX_CANDIDATE_COUNT]


def _measure_headline_height(lines: Sequence[TextLine]) -> float:
    heights = [
        line.text_height * (1 if re.search(r"\d", line.text) else WORD_HEIGHT_WEIGHT)
        for line in lines
        if line.legible_count > 1
    ]
    return max(heights, default=0)


def _join_cents(lines: Sequence[TextLine]) -> Iterator[TextLine]:
    """Yield a joined line wherever dollars and their cents were detected separately."""
    cent_lines = [line for line in lines if CENTS_PATTERN.fullmatch(line.text)]
    for dollars in (line for line in lines if DOLLARS_PATTERN.search(line.text)):
        last_digit = next(glyph.box for glyph in reversed(dollars.glyphs) if glyph.symbol.isdigit())
        for cents in cent_lines:
            along, down = last_digit.measure_offset(cents.glyphs[0].box)
            is_adjacent = MIN_CENTS_OFFSET < along / last_digit.height < MAX_CENTS_OFFSET
            if is_adjacent and abs(down) < last_digit.height / 2:
                yield TextLine(dollars.box.merge(cents.box), dollars.glyphs + cents.glyphs)


def _group_by_position(amounts: Sequence[Amount]) -> list[list[Amount]]:
    """Group the readings of each printed amount, most confident first."""
    groups: list[list[Amount]] = []
    for amount in sorted(amounts, key=lambda amount: -amount.confidence):
        group = next((group for group in groups if group[0].box.overlaps(amount.box)), None)
        if group is None:
            groups.append([amount])
        else:
            group.append(amount)
    return groups


def _count_votes(
    readings: Sequence[Amount], typeset_amounts: Sequence[Amount]
) -> dict[Decimal, float]:
    votes: defaultdict[Decimal, float] = defaultdict(float)
    for reading in readings:
        weight = TYPESET_VOTE_WEIGHT if reading in typeset_amounts else 1
        votes[reading.value] += weight * reading.confidence
    for value in votes:
        if any(other != value and math.floor(other) == value for other in votes):
            votes[value] *= TRUNCATED_VOTE_WEIGHT
    top_vote = max(votes.values())
    shares = {value: vote / top_vote for value, vote in votes.items()}
    return {value: share for value, share in shares.items() if share >= MIN_ALTERNATIVE_SHARE}


def _weigh_position(box: Box, image_size: tuple[int, int]) -> float:
    width, height = image_size
    center_distance = math.hypot(box.center_x / width - 0.5, box.center_y / height - 0.5)
    corner_share = center_distance / math.hypot(0.5, 0.5)
    return 1 - CORNER_PENALTY * corner_share


def _is_markdown(lower: PrintedPrice, higher: PrintedPrice) -> bool:
    """Return whether `lower` replaces `higher`: a sale sticker, or the US price beside Canada's."""
    return (
        higher.value / 5 < lower.value < higher.value
        and lower.score >= MIN_MARKDOWN_SCORE_SHARE * higher.score
        and max(lower.box.measure_gaps(higher.box)) < MAX_MARKDOWN_GAP * higher.box.height
    )
