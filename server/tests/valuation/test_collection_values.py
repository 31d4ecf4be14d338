import pytest

from dev.accounts import TEST_EMAILS, TEST_PASSWORD
from dev.prepare import main as prepare_database
from ninepocket.valuation.collection_values import record_collection_values
from ninepocket.valuation.tasks import record_daily_values
from tests.support.accounts import log_in
from tests.support.valuation import add_copies, format_day, get_json, import_prices


@pytest.fixture
def record_day(tmp_path):
    def import_and_record(day_index, **prices_by_name):
        import_prices(tmp_path, day_index, **prices_by_name)
        record_daily_values()

    return import_and_record


def list_values(client, user):
    points = get_json(client, user, "collection")["points"]
    return [(point["valueCents"], point["priceChangeCents"]) for point in points]


def test_each_finish_counts_at_its_own_price(client, user, record_day):
    for finish in ("nonfoil", "foil", "etched"):
        add_copies(client, user, "Opt", 2, finish=finish)

    record_day(0, Opt={"usd": "1.00", "usd_foil": "10.00", "usd_etched": "100.00"})

    assert get_json(client, user, "collection")["points"] == [
        {"day": format_day(0), "valueCents": 22_200, "priceChangeCents": 0}
    ]


def test_added_and_removed_copies_are_not_price_movement(client, user, record_day):
    add_copies(client, user, "Opt", 2)
    record_day(0, Opt="1.00", Shock="5.00")
    add_copies(client, user, "Shock", 1)
    record_day(1, Opt="1.50", Shock="5.00")
    add_copies(client, user, "Opt", -2)
    record_day(2, Opt="9.00", Shock="4.00")

    assert list_values(client, user) == [(200, 0), (800, 100), (400, -100)]


def test_movement_spans_days_on_which_the_job_did_not_run(tmp_path, client, user, record_day):
    add_copies(client, user, "Opt", 1)
    record_day(0, Opt="1.00")
    import_prices(tmp_path, 1, Opt="3.00")
    record_day(4, Opt="3.00")

    assert list_values(client, user) == [(100, 0), (300, 200)]


def test_a_price_that_appears_or_disappears_is_price_movement(client, user, record_day):
    add_copies(client, user, "Opt", 1)
    for day_index, price in enumerate([None, "2.00", None]):
        record_day(day_index, Opt=price)

    assert list_values(client, user) == [(0, 0), (200, 200), (0, -200)]


def test_a_printing_that_left_the_feed_keeps_its_value(client, user, record_day):
    add_copies(client, user, "Shock", 1)
    record_day(0, Opt="1.00", Shock="5.00")
    record_day(1, Opt="1.00")
    record_day(2, Opt="1.00")

    assert list_values(client, user) == [(500, 0)] * 3


def test_a_printing_that_returns_to_the_feed_moves_from_its_last_price(client, user, record_day):
    add_copies(client, user, "Shock", 1)
    record_day(0, Opt="1.00", Shock="5.00")
    record_day(1, Opt="1.00")
    record_day(2, Opt="1.00", Shock="6.00")

    assert list_values(client, user) == [(500, 0), (500, 0), (600, 100)]


def test_a_price_that_returns_to_a_listed_printing_moves_from_zero(client, user, record_day):
    add_copies(client, user, "Opt", 1)
    for day_index, price in enumerate(["5.00", None, "6.00"]):
        record_day(day_index, Opt=price)

    assert list_values(client, user) == [(500, 0), (0, -500), (600, 600)]


def test_a_repeated_job_changes_nothing(client, user, record_day):
    add_copies(client, user, "Opt", 1)
    record_day(0, Opt="1.00")
    record_day(1, Opt="2.00")
    add_copies(client, user, "Opt", 9)

    assert record_collection_values() == 0
    assert list_values(client, user) == [(100, 0), (200, 100)]


def test_a_corrected_feed_replaces_the_value_of_its_day(client, user, record_day):
    add_copies(client, user, "Opt", 1)
    for day_index, price in [(0, "1.00"), (1, "90.00"), (1, "2.00")]:
        record_day(day_index, Opt=price)

    assert list_values(client, user) == [(100, 0), (200, 100)]


def test_an_older_feed_rewrites_no_value(client, user, record_day):
    add_copies(client, user, "Opt", 1)
    record_day(0, Opt="1.00")
    record_day(1, Opt="2.00")
    add_copies(client, user, "Opt", 1)
    record_day(0, Opt="1.00")
    record_day(2, Opt="2.50")

    assert list_values(client, user) == [(100, 0), (200, 100), (500, 100)]


def test_value_may_exceed_32_bits(client, user, record_day):
    add_copies(client, user, "Lotus", 9999)
    record_day(0, Lotus="123456.78")

    assert list_values(client, user) == [(9999 * 12_345_678, 0)]


def test_history_covers_one_year(client, user, record_day):
    add_copies(client, user, "Opt", 1)
    for day_index, price in [(0, "1.00"), (1, "2.00"), (366, "3.00")]:
        record_day(day_index, Opt=price)

    assert list_values(client, user) == [(200, 100), (300, 100)]


def test_a_user_sees_no_value_of_another(client, user, other_user, record_day):
    add_copies(client, other_user, "Opt", 1)
    record_day(0, Opt="1.00")

    assert list_values(client, user) == []


def test_the_lived_in_login_has_a_year_of_values(client):
    prepare_database()

    values = list_values(client, log_in(client, TEST_EMAILS["lived-in"], TEST_PASSWORD))

    assert len(values) == 366
    assert len(set(values)) > 300
