"""The stand-in for an IP geolocation database."""


class FakeCountryLocator:
    """Locates every address in Brazil."""

    def find_country(self, address: str) -> str | None:
        return "BR"
