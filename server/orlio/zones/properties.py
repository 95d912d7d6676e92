"""Validates the properties of a GeoJSON feature, in the spellings that mapping tools export."""

import json
import re
from datetime import date

from pydantic import BaseModel, ConfigDict, Field, field_validator, model_validator

from orlio.zones.schemas import RiskLevel, ZoneSource

_KEY_BY_SPELLING = {key.lower(): key for key in ("id", "name", "level", "reviewedAt", "sources")}

# GDAL writes dates with slashes, and many tools append a time of day.
_DATE_PATTERN = re.compile(r"(\d{4})[-/](\d{1,2})[-/](\d{1,2})([T ].*)?")


class ZoneProperties(BaseModel):
    """Keys match without regard to case or separators, and other keys are ignored."""

    model_config = ConfigDict(str_strip_whitespace=True, coerce_numbers_to_str=True)

    id: str | None = Field(default=None, max_length=80)
    name: str = Field(min_length=1, max_length=80)
    level: RiskLevel
    reviewed_at: date = Field(validation_alias="reviewedAt")
    sources: list[ZoneSource] = Field(default=[], max_length=8)

    @model_validator(mode="before")
    @classmethod
    def _normalize_keys(cls, properties: object) -> object:
        if not isinstance(properties, dict):
            return properties
        normalized: dict[str, object] = {}
        for exported_key, value in properties.items():
            key = _KEY_BY_SPELLING.get(re.sub(r"[\s_-]", "", exported_key).lower())
            # Tools export every column for every feature, so a blank value is an absent one.
            if key is None or value in (None, ""):
                continue
            if normalized.setdefault(key, value) != value:
                raise ValueError(f"{key} is given twice, as {normalized[key]!r} and {value!r}")
        return normalized

    @field_validator("level", mode="before")
    @classmethod
    def _normalize_level(cls, level: object) -> object:
        return level.strip().lower() if isinstance(level, str) else level

    @field_validator("reviewed_at", mode="before")
    @classmethod
    def _parse_date(cls, value: object) -> date:
        match = _DATE_PATTERN.fullmatch(str(value).strip())
        if match is None:
            raise ValueError("expected a date as YYYY-MM-DD")
        return date(int(match[1]), int(match[2]), int(match[3]))

    @field_validator("sources", mode="before")
    @classmethod
    def _decode_sources(cls, sources: object) -> object:
        # Tools with a flat attribute table export a nested value as JSON text.
        return json.loads(sources) if isinstance(sources, str) else sources
