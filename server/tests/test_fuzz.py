"""Sends malformed and generated requests to every route. None may give a server error."""

import json
from dataclasses import replace
from functools import cache
from pathlib import Path
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings
from hypothesis_jsonschema import from_schema

from dev.fake_wait_feed import FakeWaitFeed
from dev.fx_feed import FakeFxFeed
from dev.sample_requests import create_sample_requests
from orlio.fx.jobs import refresh_rates
from orlio.waits.jobs import refresh_schedules, refresh_waits
from tests.support.clock import FakeClock

OPENAPI = json.loads((Path(__file__).parent.parent / "openapi.json").read_text(encoding="utf-8"))
SAMPLES = create_sample_requests(FakeClock().now().date())
JSON_PATHS = [path for path, sample in SAMPLES.items() if sample.body]
QUERY_PATHS = [path for path, sample in SAMPLES.items() if sample.query]
PLACEHOLDER = "value-under-test"

MALFORMED_JSON_VALUES = [
    "null",
    "true",
    "-1",
    "1e400",
    "NaN",
    "9" * 5_000,
    '""',
    '" "',
    r'"a\u0000b"',
    r'"a\ud800b"',
    r'{"\ud800": 1}',
    '"\'; DROP TABLE install; --{0}%s"',
    '"0001-01-01"',
    '"9999-12-31"',
    f'"{"9" * 1_900} cm"',
    "[]",
    "[" * 500 + "]" * 500,
    "[" * 20_000 + "]" * 20_000,
]
MALFORMED_QUERY_VALUES = ["", "%00", "%ED%A0%80", "%FF%FE", "BRL%0A", "9" * 5_000, "9999-12-31"]
MALFORMED_BODIES = [
    ("application/json", b""),
    ("application/json", b"\xff\xfe\x00"),
    ("application/json", b'{"a":' * 10_000),
    ("text/plain", b"\xff\x00"),
    ("application/x-www-form-urlencoded", b"image=%00"),
    ("multipart/form-data", b"no boundary"),
    ("multipart/form-data; boundary=x", b"--x\r\n\xff\r\n\r\n--x--"),
    (
        "multipart/form-data; boundary=x",
        b'--x\r\nContent-Disposition: form-data; name="image"; filename="\x00"\r\n\r\n\r\n--x--',
    ),
]


@pytest.fixture
async def services(services, clock):
    services = replace(
        services, wait_feed=FakeWaitFeed(clock), fx_feed=FakeFxFeed(), is_sample_data_allowed=True
    )
    for refresh in (refresh_schedules, refresh_waits, refresh_rates):
        await refresh(services)
    return services


def insert_placeholder(value):
    """Yield each copy of `value` with one node as `PLACEHOLDER`. Lists vary their first item."""
    yield PLACEHOLDER
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: variant} for variant in insert_placeholder(child))
    elif isinstance(value, list):
        yield from ([variant, *value[1:]] for variant in insert_placeholder(value[0]))


async def post_content(client, path, content, content_type="application/json"):
    headers = {"Content-Type": content_type, "X-Install-Id": str(uuid4())}
    return await client.post(path, content=content, headers=headers)


def assert_is_handled(response):
    request = response.request
    assert response.status_code < 500, (request.url, request.content[:1_000])
    if response.is_error:
        assert {"code", "message"} <= response.json().keys()


def test_every_route_has_a_sample_request():
    assert SAMPLES.keys() == OPENAPI["paths"].keys()


async def test_sample_requests_succeed(client):
    responses = {path: await sample.send(client) for path, sample in SAMPLES.items()}

    assert [path for path, response in responses.items() if not response.is_success] == []


@pytest.mark.parametrize("install_id", [b"", b"not-a-uuid", b"\xff" * 32])
async def test_every_route_but_health_requires_an_install_id(client, install_id):
    for path in SAMPLES.keys() - {"/health"}:
        method = SAMPLES[path].method
        response = await client.request(method, path, headers={b"X-Install-Id": install_id})

        assert (path, response.json()["code"]) == (path, "invalid_install_id")


async def test_every_route_with_a_body_limits_its_size(client):
    for path in [path for path, sample in SAMPLES.items() if sample.method == "POST"]:
        content_type = "multipart/form-data; boundary=x" if path == "/ocr" else "application/json"
        response = await post_content(client, path, b" " * 20_000_000, content_type)

        assert (path, response.json()["code"]) == (path, "body_too_large")


@pytest.mark.parametrize("path", JSON_PATHS)
async def test_malformed_value_in_any_field_is_handled(client, path):
    for body in insert_placeholder(SAMPLES[path].body):
        for value in MALFORMED_JSON_VALUES:
            content = json.dumps(body).replace(f'"{PLACEHOLDER}"', value)

            assert_is_handled(await post_content(client, path, content))


@pytest.mark.parametrize("path", QUERY_PATHS)
async def test_malformed_value_in_any_query_parameter_is_handled(client, path):
    for parameter in OPENAPI["paths"][path]["get"]["parameters"]:
        for value in MALFORMED_QUERY_VALUES:
            query = SAMPLES[path].query | {parameter["name"]: value}
            query_text = "&".join(f"{name}={text}" for name, text in query.items())

            assert_is_handled(await client.get(f"{path}?{query_text}"))


@pytest.mark.parametrize("path", [*JSON_PATHS, "/ocr"])
async def test_malformed_body_is_handled(client, path):
    for content_type, content in MALFORMED_BODIES:
        assert_is_handled(await post_content(client, path, content, content_type))


@cache
def generate_requests(path):
    """Return the strategy of (path, body) pairs that follow the route's OpenAPI schema."""
    schema = OPENAPI["paths"][path]["post"]["requestBody"]["content"]["application/json"]["schema"]
    bodies = from_schema(schema | {"components": OPENAPI["components"]})
    return strategies.tuples(strategies.just(path), bodies)


@hypothesis_settings(max_examples=150, suppress_health_check=list(HealthCheck))
@given(path_and_body=strategies.sampled_from(JSON_PATHS).flatmap(generate_requests))
async def test_generated_body_is_handled(client, path_and_body):
    path, body = path_and_body

    assert_is_handled(await post_content(client, path, json.dumps(body)))
