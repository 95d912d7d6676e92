"""Base classes of the HTTP bodies."""

import re

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
_INVALID_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


class ApiSchema(BaseModel):
    """A body whose JSON keys are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(ApiSchema):
    """A request body. It rejects NaN, infinity and text that cannot be stored or encoded."""

    model_config = ConfigDict(allow_inf_nan=False)

    @field_validator("*")
    @classmethod
    def _reject_invalid_characters(cls, value: object) -> object:
        items = value if isinstance(value, list | tuple) else [value]
        if any(isinstance(item, str) and _INVALID_CHARACTER_PATTERN.search(item) for item in items):
            raise ValueError("text must not contain a NUL character or a lone surrogate")
        return value
