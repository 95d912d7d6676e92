"""Validates country codes."""

from functools import cache

from babel.core import get_global


@cache
def _get_country_codes() -> frozenset[str]:
    # CLDR assigns a time zone to every inhabited country, and none to a placeholder such as EU.
    # XK is the user-assigned code under which CDNs and IP databases report Kosovo.
    return frozenset(get_global("territory_zones")) - {"001", "ZZ"} | {"XK"}


def parse_country_code(value: str | None) -> str | None:
    """Return `value` as an upper-case ISO 3166-1 code, or None when it names no country.

    A CDN sends placeholders such as XX (unknown) and T1 (Tor).
    """
    code = (value or "").strip().upper()
    return code if code in _get_country_codes() else None
