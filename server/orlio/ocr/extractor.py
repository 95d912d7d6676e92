"""Ranks the prices among a photo's lines of text."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal

from orlio.ocr.amounts import Amount, parse_amounts
from orlio.ocr.labels import weigh_labels
from orlio.ocr.text import TextLine

MAX_CANDIDATE_COUNT = 4
MIN_CONFIDENCE = 0.5
MIN_HEADLINE_CONFIDENCE = 0.2
# A rival reading of one printed amount is offered if it has this share of the best one's votes.
MIN_RIVAL_SHARE = 0.2
MIN_SCORE_SHARE = 0.08
# Of two amounts in similar type, the lower is the markdown, or the US price beside the Canadian.
LOWER_PRICE_WEIGHT = 1.25


@dataclass(frozen=True)
class Candidate:
    """A price, and a score that compares it with the others in the same photo."""

    value: Decimal
    score: float
    confidence: float


def extract_prices(
    lines: Sequence[TextLine], extra_amounts: Sequence[Amount] = ()
) -> list[Candidate]:
    """Return the likeliest prices first. `lines` may hold several readings of the same text."""
    amounts = [
        *extra_amounts,
        *(amount for line in [*lines, *_join_cents(lines)] for amount in parse_amounts(line)),
    ]
    headline_height = max(
        (line.text_height for line in lines if line.legible_count >= 2), default=0
    )
    groups = [
        group for group in _group_by_position(amounts) if _is_credible(group[0], headline_height)
    ]
    ranked_groups = [_score_group(group, lines) for group in groups]
    ranked_groups.sort(key=lambda group: -group[0].score)
    if len(ranked_groups) > 1:
        first, second = ranked_groups[0][0], ranked_groups[1][0]
        if (
            first.value / 4 < second.value < first.value
            and second.score * LOWER_PRICE_WEIGHT > first.score
        ):
            ranked_groups[:2] = ranked_groups[1::-1]
    candidates = [candidate for group in ranked_groups for candidate in group]
    if not candidates:
        return []
    best, *others = candidates
    unique = {best.value: best}
    for candidate in sorted(others, key=lambda candidate: -candidate.score):
        if candidate.score >= MIN_SCORE_SHARE * best.score:
            unique.setdefault(candidate.value, candidate)
    return list(unique.values())[:MAX_CANDIDATE_COUNT]


def _is_credible(amount: Amount, headline_height: float) -> bool:
    """Return whether to offer `amount`. The photo's largest text needs less evidence."""
    is_headline = amount.box.height >= 0.85 * headline_height
    return amount.confidence >= (MIN_HEADLINE_CONFIDENCE if is_headline else MIN_CONFIDENCE)


def _join_cents(lines: Sequence[TextLine]) -> Iterator[TextLine]:
    """Yield a joined line wherever dollars and their smaller cents were detected separately."""
    dollar_lines = [line for line in lines if re.search(r"(?<![\d.])\d{1,4}\.?$", line.text)]
    cent_lines = [line for line in lines if re.fullmatch(r"[.,]?\d\d", line.text)]
    for dollars in dollar_lines:
        last_digit = next(glyph.box for glyph in reversed(dollars.glyphs) if glyph.symbol.isdigit())
        for cents in cent_lines:
            along, down = last_digit.measure_offset(cents.glyphs[-2].box)
            if 0.25 < along / last_digit.height < 1.1 and abs(down) < 0.5 * last_digit.height:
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


def _score_group(group: Sequence[Amount], lines: Sequence[TextLine]) -> list[Candidate]:
    """Vote on the value of one printed amount, and score it by its type size and its label."""
    votes: defaultdict[Decimal, float] = defaultdict(float)
    for amount in group:
        votes[amount.value] += amount.confidence
    best_vote = max(votes.values())
    weights = [weigh_labels(amount, lines) for amount in group]
    label_weight = next((weight for weight in weights if weight != 1), 1)
    score = group[0].box.height * label_weight * group[0].confidence ** 0.5
    return [
        Candidate(value, score * vote / best_vote, group[0].confidence)
        for value, vote in sorted(votes.items(), key=lambda item: -item[1])
        if vote >= MIN_RIVAL_SHARE * best_vote
    ]
