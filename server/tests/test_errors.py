import pytest


@pytest.mark.parametrize(
    ("method", "path", "expected_status", "expected_code"),
    [
        ("GET", "/missing", 404, "not_found"),
        ("GET", "/metrics", 404, "not_found"),
        ("GET", "/docs", 404, "not_found"),
        ("DELETE", "/health", 405, "method_not_allowed"),
        ("GET", "/waits", 422, "invalid_request"),
    ],
)
async def test_error_has_a_code_and_a_message(client, method, path, expected_status, expected_code):
    response = await client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert response.json().keys() == {"code", "message"}


async def test_unexpected_error_is_a_500_that_names_only_the_request_id(app, client):
    @app.get("/fail")
    async def fail():
        raise ValueError("internal detail")

    response = await client.get("/fail")

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": f"Request {response.headers['X-Request-Id']} failed.",
    }


async def test_production_sends_no_cors_header(client):
    response = await client.get("/health", headers={"Origin": "https://site.example"})

    assert "Access-Control-Allow-Origin" not in response.headers
