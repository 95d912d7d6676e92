import pytest


async def get_rules_by_country(client):
    return {rule["country"]: rule for rule in (await client.get("/fees")).json()}


async def test_brazil_pays_iof(client):
    rules = await get_rules_by_country(client)

    assert rules["BR"] == {"country": "BR", "feeName": "IOF", "defaultPct": 3.5}


@pytest.mark.parametrize("country", ["GB", "CA", "DE", "BG", "HR", "SE", "PL", "RE"])
async def test_uk_canada_and_eu_pay_three_percent(client, country):
    assert (await get_rules_by_country(client))[country]["defaultPct"] == 3


@pytest.mark.parametrize("country", ["CH", "NO", "US", "JP", "AR"])
async def test_other_countries_have_no_rule(client, country):
    assert country not in await get_rules_by_country(client)
