from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from orlio.ocr.extractor import extract_prices, list_candidates
from orlio.ocr.text import Box, Glyph, TextLine

IMAGE_SIZE = (1000, 1000)


def create_line(text, left=400, top=480, height=40, small_indexes=(), probabilities=None):
    """Lay out `text` at a fixed pitch. The glyphs at `small_indexes` are half size and raised."""
    pitch = height * 0.6
    glyphs = []
    for index, symbol in enumerate(text):
        glyph_height = height / 2 if index in small_indexes else height
        box = Box(left + (index + 0.5) * pitch, top + glyph_height / 2, pitch, glyph_height)
        glyphs.append(Glyph(symbol, (probabilities or {}).get(index, {symbol: 1.0}), box))
    width = len(text) * pitch
    return TextLine(Box(left + width / 2, top + height / 2, width, height), tuple(glyphs))


def extract_candidates(*lines):
    return [float(value) for value in list_candidates(extract_prices(lines, IMAGE_SIZE))]


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [
        ("$19.99", 19.99),
        ("19.99", 19.99),
        ("$ 19.99", 19.99),
        ("19,99", 19.99),
        ("$1,299.99", 1299.99),
        ("$1,299", 1299),
        ("$25", 25),
        ("USD 45", 45),
        ("45 USD", 45),
        ("$.99", 0.99),
        ("99¢", 0.99),
        ("79c", 0.79),
        ("2 for $5", 5),
        ("2FORS14", 14),
        ("3/$10.99", 10.99),
        ("2/5.00", 5),
        ("2/53", 3),
        ("S4.49", 4.49),
        ("$1O.99", 10.99),
        ("$3.49 lb", 3.49),
    ],
)
def test_each_price_form_is_read(text, expected_price):
    assert extract_candidates(create_line(text)) == [expected_price]


@pytest.mark.parametrize(
    "text",
    [
        "0 12345 67890 5",
        "012345678905",
        "1575603",
        "0000-973-646",
        "STYLE 4021.55",
        "#12.50",
        "32 x 34",
        "US 10.5",
        "34C",
        "3.38 FL OZ",
        "1.75 L",
        "40% OFF",
        "19.99%",
        "07/18/25",
        "12.05.24",
        "1969",
        "1.394",
        "$0.00",
        "$100000.01",
    ],
)
def test_number_that_is_not_a_price_is_ignored(text):
    assert extract_candidates(create_line(text)) == []


def test_small_raised_digits_are_cents():
    assert extract_candidates(create_line("$349", small_indexes={2, 3})) == [3.49]


def test_three_digits_of_one_size_are_whole_dollars():
    assert extract_candidates(create_line("$349")) == [349]


def test_four_digits_without_a_point_give_both_readings():
    assert extract_candidates(create_line("$1499")) == [14.99, 1499]


def test_separately_detected_cents_join_their_dollars():
    dollars = create_line("$22", left=400, height=80)
    cents = create_line("99", left=550, height=40)

    assert extract_candidates(dollars, cents) == [22.99]


def test_first_digit_that_may_be_a_dollar_sign_gives_both_readings():
    line = create_line("84.49", probabilities={0: {"8": 0.85, "$": 0.1}})

    assert extract_candidates(line) == [84.49, 4.49]


def test_small_uncertain_first_digit_is_most_likely_a_dollar_sign():
    line = create_line("84.49", small_indexes={0}, probabilities={0: {"8": 0.9}})

    assert extract_candidates(line) == [4.49, 84.49]


def test_repeated_readings_outvote_a_single_one():
    lines = [create_line("$75.06"), create_line("$25.06"), create_line("$25.06")]

    assert extract_candidates(*lines) == [25.06, 75.06]


def test_larger_price_ranks_first():
    lines = [create_line("2.49", top=420, height=30), create_line("7.99", height=80)]

    assert extract_candidates(*lines) == [7.99, 2.49]


def test_lower_of_two_adjacent_prices_of_one_size_ranks_first():
    lines = [create_line("$49.99"), create_line("$29.99", top=540)]

    assert extract_candidates(*lines) == [29.99, 49.99]


def test_price_on_a_neighboring_tag_ranks_second():
    lines = [create_line("$5.99", left=10, top=50), create_line("$14.99")]

    assert extract_candidates(*lines) == [14.99, 5.99]


@pytest.mark.parametrize("label", ["WAS", "Reg.", "MSRP", "Compare at", "Original price"])
def test_former_price_ranks_second_even_in_larger_type(label):
    lines = [create_line(f"{label} $49.99", height=60), create_line("$29.99", top=560, height=30)]

    assert extract_candidates(*lines) == [29.99, 49.99]


def test_label_on_the_line_above_applies_to_the_price_below():
    lines = [
        create_line("WAS", top=450, height=20),
        create_line("$49.99", top=480, height=60),
        create_line("$29.99", top=600, height=30),
    ]

    assert extract_candidates(*lines) == [29.99, 49.99]


def test_nearby_word_does_not_demote_a_much_larger_price():
    lines = [
        create_line("17.89", top=380, height=25),
        create_line("Instant Savings", top=450, height=15),
        create_line("13.99", top=480, height=70),
    ]

    assert extract_candidates(*lines) == [13.99, 17.89]


def test_former_price_alone_is_offered():
    assert extract_candidates(create_line("MSRP $59.50")) == [59.5]


@pytest.mark.parametrize("unit_text", ["UNIT PRICE 1.25", "$1.25/oz", "$1.25 per lb"])
def test_unit_price_ranks_second(unit_text):
    assert extract_candidates(create_line(unit_text), create_line("$4.99", top=540)) == [4.99, 1.25]


@pytest.mark.parametrize("savings_text", ["SAVE $10.00", "$10 OFF", "-10.00"])
def test_savings_are_not_offered_beside_a_price(savings_text):
    assert extract_candidates(create_line(savings_text), create_line("$39.99", top=540)) == [39.99]


@pytest.mark.parametrize(
    "text",
    [
        "USD $29.99 CAD $39.99",
        "CAD 39.99 USD 29.99",
        "$29.99 US $39.99 CAN",
        "$39.99 CAN / $29.99 U.S.",
        "C$39.99 US$29.99",
        "£24.99 $29.99",
    ],
)
def test_foreign_price_is_not_offered_beside_the_us_price(text):
    assert extract_candidates(create_line(text, left=200)) == [29.99]


@given(st.lists(st.text("0123456789$¢.,/- SOZgcforUSD%", max_size=16), max_size=8))
def test_any_text_gives_at_most_four_distinct_valid_prices(texts):
    lines = [create_line(text, top=100 + 60 * index) for index, text in enumerate(texts)]

    candidates = list_candidates(extract_prices(lines, IMAGE_SIZE))

    assert len(set(candidates)) == len(candidates) <= 4
    assert all(0 < value <= 100_000 and value % Decimal("0.01") == 0 for value in candidates)
