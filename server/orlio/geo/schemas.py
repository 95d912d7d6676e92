"""The response body of /geo."""

from orlio.schemas import ApiSchema


class CountryGuess(ApiSchema):
    """An ISO 3166-1 alpha-2 code, or null when the country is unknown."""

    country: str | None
