"""Writes the OpenAPI file and the data that the app bundles. `npm run generate` runs it."""

import json
from collections.abc import Callable
from functools import partial
from pathlib import Path

from fastapi.encoders import jsonable_encoder

from dev.database import DEFAULT_DATABASE_URL
from dev.regions import LOCALES_BY_LANGUAGE, get_countries, get_region_names
from orlio.catalog.export import export_parks
from orlio.fx.fees import EU_COUNTRIES, get_fee_rules
from orlio.main import create_app
from orlio.services import create_services
from orlio.settings import Settings
from orlio.zones.service import load_bundled_zones

SERVER_DIRECTORY = Path(__file__).parent.parent
GENERATED_DIRECTORY = SERVER_DIRECTORY.parent / "src" / "generated"

BUNDLED_DATA: dict[str, Callable[[], object]] = {
    "parks.json": export_parks,
    "euCountries.json": lambda: EU_COUNTRIES,
    "feeRules.json": get_fee_rules,
    "zones.json": load_bundled_zones,
    "regions/countries.json": get_countries,
    **{
        f"regions/{language}.json": partial(get_region_names, language)
        for language in LOCALES_BY_LANGUAGE
    },
}
"""For each file in src/generated, the function that returns its content."""


def _write_json(path: Path, content: object) -> None:
    text = json.dumps(content, ensure_ascii=False, indent=2)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(f"{text}\n", encoding="utf-8")


def main() -> None:
    app = create_app(create_services(Settings(database_url=DEFAULT_DATABASE_URL)))
    _write_json(SERVER_DIRECTORY / "openapi.json", app.openapi())
    for file_name, get_content in BUNDLED_DATA.items():
        _write_json(GENERATED_DIRECTORY / file_name, jsonable_encoder(get_content()))


if __name__ == "__main__":
    main()
