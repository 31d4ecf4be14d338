import gzip
from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta

from ninepocket.catalogue.importer import import_catalogue
from tests.support.feeds import build_record, encode_lines, write_feed
from tests.support.sync import build_increment, push_changes

FIRST_DAY = date(2026, 3, 1)


def format_day(day_index):
    return (FIRST_DAY + timedelta(days=day_index)).isoformat()


def get_card_id(name):
    return build_record(name)["id"]


def write_prices(directory, **prices_by_name):
    """Write a feed with one printing a name. A price is a `usd` string, None or a `prices` dict."""
    records = [
        build_record(name, prices=prices if isinstance(prices, dict) else {"usd": prices})
        for name, prices in prices_by_name.items()
    ]
    return write_feed(directory, gzip.compress(encode_lines(records)))


def import_prices(directory, day_index, **prices_by_name):
    feed_time = datetime.combine(FIRST_DAY + timedelta(days=day_index), time(9), UTC)
    source = replace(write_prices(directory, **prices_by_name), feed_time=feed_time)
    import_catalogue(source, allow_shrink=True)


def add_copies(client, user, name, quantity, **key):
    push_changes(client, user, build_increment(get_card_id(name), quantity, **key))


def get_json(client, user, path, **query):
    response = client.get(f"/valuation/{path}", params=query, headers=user.headers)
    assert response.status_code == 200, response.text
    return response.json()
