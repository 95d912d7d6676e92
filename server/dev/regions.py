"""Country, currency and language names for the app, from Babel's copy of the Unicode CLDR.

Hermes has no `Intl.DisplayNames`, so the app bundles these as data.
"""

from contextlib import suppress
from datetime import date

from babel import Locale, UnknownLocaleError
from babel.core import get_global
from babel.numbers import get_currency_symbol, get_territory_currencies

LOCALES_BY_LANGUAGE = {
    "en": "en_US",
    "es": "es_419",
    "pt": "pt_BR",
    "fr": "fr_FR",
    "de": "de_DE",
    "it": "it_IT",
    "ja": "ja_JP",
}

# A fixed date keeps the output reproducible.
CURRENCY_DATE = date(2027, 1, 1)

# CLDR territories that are not ISO 3166-1 countries, or that have no residents.
EXCLUDED_TERRITORIES = {"AC", "BV", "CQ", "DG", "EA", "EU", "GS", "HM", "IC", "TA", "TF", "UM"}

# Where several currencies are legal tender, CLDR lists the oldest first. These are the ones in
# which local cards are billed.
CURRENCY_OVERRIDES = {"BT": "BTN", "LS": "LSL", "NA": "NAD", "PA": "USD"}

# Names that people search for and that CLDR does not list.
INFORMAL_NAMES = {
    "GB": ["UK", "Great Britain", "England", "Scotland", "Wales", "Inglaterra"],
    "JP": ["にほん", "にっぽん"],
    "NL": ["Holland", "Holanda"],
    "US": ["USA", "EUA", "EEUU"],
}


def _get_country_currencies() -> dict[str, str]:
    """Return each country's default ISO 4217 currency, keyed by ISO 3166-1 code."""
    territories = sorted(set(get_global("territory_currencies")) - EXCLUDED_TERRITORIES)
    return {
        territory: CURRENCY_OVERRIDES.get(territory, currencies[0])
        for territory in territories
        if (currencies := get_territory_currencies(territory, CURRENCY_DATE))
    }


def _get_country_aliases(country: str) -> list[str]:
    """Return the country's name in English and in its own main language, and informal names."""
    locales = [Locale.parse("en")]
    with suppress(UnknownLocaleError):
        locales.append(Locale.parse(f"und_{country}"))
    names = [locale.territories[country] for locale in locales if country in locale.territories]
    return list(dict.fromkeys([*names, *INFORMAL_NAMES.get(country, [])]))


def get_countries() -> dict[str, dict[str, object]]:
    """Return each country's currency and search aliases, keyed by ISO 3166-1 code."""
    return {
        country: {"currency": currency, "aliases": _get_country_aliases(country)}
        for country, currency in _get_country_currencies().items()
    }


def _capitalize_first_letter(name: str) -> str:
    return name[0].upper() + name[1:]


def get_region_names(language: str) -> dict[str, dict[str, str]]:
    """Return the names of every country, currency and app language in `language`."""
    locale = Locale.parse(LOCALES_BY_LANGUAGE[language])
    english = Locale.parse("en")
    country_currencies = _get_country_currencies()
    currencies = sorted(set(country_currencies.values()))
    return {
        "countries": {country: locale.territories[country] for country in country_currencies},
        "currencies": {
            code: _capitalize_first_letter(locale.currencies.get(code) or english.currencies[code])
            for code in currencies
        },
        "currencySymbols": {
            code: symbol
            for code in currencies
            if (symbol := get_currency_symbol(code, locale)) != code
        },
        "languages": {
            code: _capitalize_first_letter(locale.languages[code]) for code in LOCALES_BY_LANGUAGE
        },
    }
