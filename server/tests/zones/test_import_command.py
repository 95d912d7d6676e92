import sys

import anyio
import pytest

from tests.support.zones import create_feature, encode_features


@pytest.fixture
def run_import(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    async def run_command(*arguments):
        command = [sys.executable, "-m", "orlio.cli", "import-zones", *arguments]
        return await anyio.run_process(command, check=False)

    return run_command


async def get_zone_names(client):
    return [zone["name"] for zone in (await client.get("/zones")).json()]


async def test_without_a_file_the_bundled_list_is_imported(client, run_import):
    result = await run_import()

    assert result.stdout == b"Imported 8 zones: 3 high, 5 elevated.\n"
    assert "The Mall at Millenia" in await get_zone_names(client)


async def test_file_replaces_the_whole_list(client, run_import, tmp_path):
    path = tmp_path / "zones.geojson"
    path.write_bytes(encode_features(create_feature()))
    await run_import()

    await run_import(path)

    assert await get_zone_names(client) == ["Outlet lots"]


async def test_invalid_feature_leaves_the_list_unchanged(client, run_import, tmp_path):
    path = tmp_path / "zones.geojson"
    path.write_bytes(encode_features(create_feature(), create_feature(name="Mall", level="low")))
    await run_import()

    result = await run_import(path)

    assert result.returncode == 1
    assert b"Feature 2 ('Mall')" in result.stderr
    assert len(await get_zone_names(client)) == 8
