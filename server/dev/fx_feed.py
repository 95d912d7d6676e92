"""The stand-in exchange-rate feed."""

from pathlib import Path

from pydantic import TypeAdapter

SAMPLE_RATES_PATH = Path(__file__).with_name("sample_rates.json")


class FakeFxFeed:
    """Serves a fixed rate for every currency, with BRL at 5.00.

    The rates are rounded from fawazahmed0/exchange-api (CC0) of 2026-09-29, except BRL, GBP and
    JPY, which are the figures of the documented examples.
    """

    is_sample = True

    async def fetch_rates(self) -> dict[str, float]:
        return _read_sample_rates()


def _read_sample_rates() -> dict[str, float]:
    return TypeAdapter(dict[str, float]).validate_json(SAMPLE_RATES_PATH.read_bytes())
