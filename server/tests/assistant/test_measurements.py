import pytest
from hypothesis import given
from hypothesis import strategies as st

from orlio.assistant.parsing.question import parse_question


def parse_measurements(text, language="en"):
    return parse_question(text, language, park_id=None).measurements


@pytest.mark.parametrize(
    ("language", "text", "expected_cm"),
    [
        ("fr", "il fait 1m20", 120),
        ("fr", "elle mesure 1m05", 105),
        ("fr", "il fait 1 m tout juste", 100),
        ("es", "mide 1,05", 105),
        ("es", "mide un metro y diez", 110),
        ("pt", "tem 1,32m", 132),
        ("pt", "ela tem 0,98", 98),
        ("de", "er ist 1,1 m groß", 110),
        ("de", "Mindestgröße? Sohn ist 136", 136),
        ("it", "è alto 1 e 15", 115),
        ("en", "she is 3ft 11", 119.38),
        ("en", "he's 4’2”", 127),
        ("en", "3.5 feet", 106.68),
        ("en", 'just over 40"', 101.6),
        ("en", "39.5 inches", 100.33),
        ("en", "my son is 43, can he ride", 109.22),
        ("en", "107cm", 107),
        ("en", "he is forty two inches", 106.68),
        ("es", "mide un metro veinticinco", 125),
        ("pt", "tem um metro e vinte e cinco", 125),
        ("fr", "il mesure un mètre dix-huit", 118),
        ("de", "er ist ein Meter fünfundzwanzig", 125),
        ("it", "è alta un metro e ventotto", 128),
        ("ja", "身長９５センチ", 95),
        ("ja", "1メートル10センチ", 110),
    ],
)
def test_height_is_read_in_centimetres(language, text, expected_cm):
    assert parse_measurements(text, language).heights_cm == (expected_cm,)


@pytest.mark.parametrize(
    "text",
    [
        "it is 95 degrees, can my son ride",
        "can she ride if the wait is 120 minutes",
        "is the parade at 1.30",
        "we have 1.5 hours",
        "a drink costs $1.50",
        "there are 40 in the line",
    ],
)
def test_other_number_is_not_a_height(text):
    assert parse_measurements(text).heights_cm == ()


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "rides for age 5", (5,)),
        ("en", "my 3yo", (3,)),
        ("de", "zweieinhalb Jahre alt", (2,)),
        ("en", "a six-year-old", (6,)),
        ("en", "the kids are 4 and 7", (4, 7)),
        ("en", "a 3.5 year old", (3,)),
        ("en", "an 18 month old", (1,)),
        ("en", "she is 2 years and 3 months", (2,)),
        ("en", "DD6", (6,)),
        ("es", "de tres y siete años", (3, 7)),
        ("pt", "um de 3 e outro de 8", (3, 8)),
        ("fr", "un ado de 12ans", (12,)),
        ("de", "für unseren Dreijährigen", (3,)),
        ("de", "Kleinkind (2)", (2,)),
        ("it", "un bimbo di cinque anni", (5,)),
        ("ja", "４歳", (4,)),
        ("ja", "十二才", (12,)),
    ],
)
def test_ages_are_read(language, text, expected):
    assert parse_measurements(text, language).ages == expected


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "it's 35 degrees and the kids are melting"),
        ("en", "we came 3 years ago"),
        ("en", "I am 5 months pregnant"),
        ("en", "with the kids there are 5 of us"),
        ("en", "the kids say it is 10 minutes"),
        ("es", "vinimos hace 3 años"),
    ],
)
def test_other_number_is_not_an_age(language, text):
    assert parse_measurements(text, language).ages == ()


@given(st.integers(50, 199), st.sampled_from(["{cm}cm", "{m}m{rest:02}", "{m},{rest:02} m"]))
def test_metric_notations_give_the_same_height(height_cm, notation):
    metres, rest = divmod(height_cm, 100)

    text = notation.format(cm=height_cm, m=metres, rest=rest)

    assert parse_measurements(text).heights_cm == (height_cm,)


@pytest.mark.parametrize(
    ("language", "text", "expected_cm"),
    [
        ("en", "he is almost 40 inches", 100.6),
        ("en", "my son is just under 44, can he ride", 110.76),
        ("es", "mide casi 1,20", 119),
        ("ja", "100cm弱", 99),
    ],
)
def test_upper_bound_of_a_height_is_one_centimetre_less(language, text, expected_cm):
    assert parse_measurements(text, language).heights_cm == (expected_cm,)


@pytest.mark.parametrize(
    ("language", "text"),
    [("en", "my son is nearly 5"), ("fr", "elle a presque 5 ans"), ("ja", "もうすぐ5歳")],
)
def test_upper_bound_of_an_age_is_one_year_less(language, text):
    assert parse_measurements(text, language).ages == (4,)
