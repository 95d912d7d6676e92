"""Conditional GET for JSON bodies that rarely change."""

import hashlib

from fastapi import Request, Response


def create_etag_response(request: Request, json_body: bytes) -> Response:
    """Answer with `json_body` and its ETag, or with 304 when the client already has it."""
    etag = f'"{hashlib.sha256(json_body).hexdigest()[:32]}"'
    headers = {"ETag": etag, "Cache-Control": "no-cache"}
    # A proxy that compresses the body makes the ETag weak by adding the prefix "W/".
    client_etags = request.headers.get("If-None-Match", "").split(",")
    if etag in (client_etag.strip().removeprefix("W/") for client_etag in client_etags):
        return Response(status_code=304, headers=headers)
    return Response(json_body, headers=headers, media_type="application/json")
