"""The response of `POST /ocr`."""

from pydantic import Field

from orlio.ocr.extractor import MAX_CANDIDATE_COUNT
from orlio.schemas import ApiSchema


class PriceCandidates(ApiSchema):
    """The US dollar prices that a photo may show, most likely first; empty if none was read."""

    candidates: list[float] = Field(max_length=MAX_CANDIDATE_COUNT)
