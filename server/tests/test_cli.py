import httpx
import pytest
import respx
from click.testing import CliRunner

from orlio import lifecycle
from orlio.cli import cli
from tests.support.waits import create_live_row, create_schedule_row


@pytest.mark.parametrize("command", ["refresh-waits", "refresh-schedules", "refresh-rates"])
@pytest.mark.parametrize(("feed_status", "expected_exit_code"), [(200, 0), (500, 1)])
def test_exit_code_says_whether_anything_was_fetched(
    database_url, monkeypatch, command, feed_status, expected_exit_code
):
    # The runner closes its streams afterwards, and later tests would still log to them.
    monkeypatch.setattr(lifecycle, "configure_logging", lambda _level: None)
    document = {"liveData": [create_live_row()], "schedule": [create_schedule_row()]}
    rates = [{"base": "USD", "quote": "BRL", "rate": 5}]
    environment = {
        "DATABASE_URL": database_url,
        "WAITS_FEED_URL": "http://feed.test",
        "FX_FEED_URL": "http://rates.test",
    }

    with respx.mock as router:
        router.get(host="rates.test").mock(httpx.Response(feed_status, json=rates))
        router.get(host="feed.test").mock(httpx.Response(feed_status, json=document))
        result = CliRunner().invoke(cli, [command], env=environment)

    assert result.exit_code == expected_exit_code
