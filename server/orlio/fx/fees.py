"""The default card surcharges. The app bundles a generated copy and updates it from /fees."""

from orlio.fx.schemas import CountryFeeRule

GENERIC_FEE_NAME = "Foreign-exchange fee"
"""The app translates this name, and displays any other as it is."""

EU_COUNTRIES = (
    "AT", "BE", "BG", "CY", "CZ", "DE", "DK", "EE", "ES", "FI", "FR", "GR", "HR", "HU",
    "IE", "IT", "LT", "LU", "LV", "MT", "NL", "PL", "PT", "RO", "SE", "SI", "SK",
)  # fmt: skip

EU_REGIONS_WITH_OWN_CODE = ("AX", "GF", "GP", "MF", "MQ", "RE", "YT")
"""Parts of Finland and France that are in the EU and have their own ISO 3166-1 code."""


def get_fee_rules() -> list[CountryFeeRule]:
    """Return the rule of every country that has a default surcharge."""
    generic_rules = [
        CountryFeeRule(country=country, fee_name=GENERIC_FEE_NAME, default_pct=3.0)
        for country in sorted(("CA", "GB", *EU_COUNTRIES, *EU_REGIONS_WITH_OWN_CODE))
    ]
    return [CountryFeeRule(country="BR", fee_name="IOF", default_pct=3.5), *generic_rules]
