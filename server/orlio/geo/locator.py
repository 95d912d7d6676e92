"""Maps an IP address to a country, without sending the address anywhere."""

from pathlib import Path
from typing import Protocol

import maxminddb
from pydantic import AliasChoices, AliasPath, BaseModel, Field


class CountryLocator(Protocol):
    def find_country(self, address: str) -> str | None:
        """Return the country code of `address`, or None when it is unknown."""


class _CountryRecord(BaseModel):
    # GeoLite2 and DB-IP use country.iso_code; ip-location-db uses country_code.
    code: str | None = Field(
        default=None,
        validation_alias=AliasChoices(AliasPath("country", "iso_code"), "country_code"),
    )


class MmdbCountryLocator:
    """Looks addresses up in a local MMDB file."""

    def __init__(self, database_path: Path) -> None:
        self._reader = maxminddb.open_database(database_path)

    def find_country(self, address: str) -> str | None:
        try:
            record = self._reader.get(address)
        except ValueError:
            # The address is malformed, or is IPv6 while the database is IPv4 only.
            return None
        return _CountryRecord.model_validate(record or {}).code
