from dataclasses import replace
from datetime import datetime
from uuid import uuid4

import pytest

from ninepocket.catalogue.feed_source import CatalogueImportError
from ninepocket.catalogue.importer import import_catalogue
from ninepocket.valuation.models import BLOCK_SIZE
from tests.support.valuation import format_day, get_card_id, get_json, import_prices, write_prices


@pytest.fixture
def get_history(client, user):
    return lambda name: get_json(client, user, f"cards/{get_card_id(name)}")


def test_each_finish_has_a_price_for_each_imported_day(tmp_path, get_history):
    import_prices(tmp_path, 0, Opt={"usd": "1.00", "usd_foil": "2.00"})
    import_prices(tmp_path, 3, Opt={"usd": "1.10", "usd_etched": "5.00"})

    assert get_history("Opt") == {
        "days": [format_day(0), format_day(3)],
        "nonfoilCents": [100, 110],
        "foilCents": [200, None],
        "etchedCents": [None, 500],
    }


def test_printings_keep_their_prices_across_block_boundaries(tmp_path, get_history):
    indexes = range(BLOCK_SIZE + 2)
    import_prices(tmp_path, 0, **{f"Card{index}": f"{index}.00" for index in indexes})

    prices = [get_history(f"Card{index}")["nonfoilCents"] for index in indexes]

    assert prices == [[index * 100] for index in indexes]


def test_importing_a_day_again_replaces_only_that_day(tmp_path, get_history):
    for day_index, price in [(0, "1.00"), (1, "2.00"), (1, "2.50"), (0, "1.50")]:
        import_prices(tmp_path, day_index, Opt=price)

    assert get_history("Opt")["nonfoilCents"] == [150, 250]


def test_a_printing_that_left_the_feed_gets_no_further_price(tmp_path, get_history):
    import_prices(tmp_path, 0, Opt="1.00", Shock="2.00")
    import_prices(tmp_path, 1, Opt="1.00")

    assert [cents for cents in get_history("Shock")["nonfoilCents"] if cents] == [200]


def test_a_refused_feed_records_nothing(tmp_path, get_history):
    import_prices(tmp_path, 0, Opt="1.00", Shock="2.00")

    with pytest.raises(CatalogueImportError):
        import_catalogue(write_prices(tmp_path, Opt="9.00"))

    assert get_history("Opt")["nonfoilCents"] == [100]


def test_the_day_is_that_of_the_feed_time_in_utc(tmp_path, get_history):
    feed_time = datetime.fromisoformat("2026-03-01T23:00-05:00")
    import_catalogue(replace(write_prices(tmp_path, Opt="1.00"), feed_time=feed_time))

    assert get_history("Opt")["days"] == ["2026-03-02"]


def test_history_covers_one_year(tmp_path, get_history):
    for day_index in (0, 1, 366):
        import_prices(tmp_path, day_index, Opt="1.00")

    assert get_history("Opt")["days"] == [format_day(1), format_day(366)]


def test_unknown_printing_is_not_found(client, user):
    response = client.get(f"/valuation/cards/{uuid4()}", headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (404, "card_not_found")
