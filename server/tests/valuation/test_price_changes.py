import pytest

from ninepocket.valuation.price_changes import MAX_CHANGE_COUNT
from tests.support.valuation import add_copies, format_day, get_card_id, get_json, import_prices


def get_changes(client, user, period="week"):
    return get_json(client, user, "price-changes", period=period)


def test_changes_rank_by_the_value_of_all_owned_copies(tmp_path, client, user):
    for name, quantity in {"Opt": 4, "Shock": 1, "Duress": 1, "Negate": 1, "Island": 1}.items():
        add_copies(client, user, name, quantity)
    import_prices(tmp_path, 0, Opt="1", Shock="1", Duress="5", Negate="5", Island="1", Fog="1")
    import_prices(tmp_path, 1, Opt="2", Shock="4", Duress="4", Negate="2", Island="1", Fog="99")

    changes = get_changes(client, user)

    assert [row["cardId"] for row in changes["gainers"]] == [*map(get_card_id, ["Opt", "Shock"])]
    assert [row["cardId"] for row in changes["losers"]] == [*map(get_card_id, ["Negate", "Duress"])]


def test_entries_of_one_printing_and_finish_form_one_row(tmp_path, client, user):
    add_copies(client, user, "Opt", 1, finish="foil")
    add_copies(client, user, "Opt", 2, finish="foil", condition="LP")
    import_prices(tmp_path, 0, Opt={"usd": "1.00", "usd_foil": "2.00"})
    import_prices(tmp_path, 1, Opt={"usd": "0.50", "usd_foil": "3.00"})

    key = {"cardId": get_card_id("Opt"), "finish": "foil"}
    assert get_changes(client, user)["gainers"] == [
        key | {"quantity": 3, "startCents": 200, "endCents": 300}
    ]


@pytest.mark.parametrize(("period", "start_index"), [("week", 393), ("month", 380), ("year", 35)])
def test_a_period_starts_at_its_first_recorded_day(tmp_path, client, user, period, start_index):
    add_copies(client, user, "Opt", 1)
    for day_index in (34, 35, 380, 393, 400):
        import_prices(tmp_path, day_index, Opt=str(day_index))

    changes = get_changes(client, user, period)

    assert (changes["startDay"], changes["endDay"]) == (format_day(start_index), format_day(400))
    assert changes["gainers"][0]["startCents"] == start_index * 100


@pytest.mark.parametrize("day_indexes", [[], [0], [0, 8]])
def test_fewer_than_two_days_give_no_interval(tmp_path, client, user, day_indexes):
    for day_index in day_indexes:
        import_prices(tmp_path, day_index, Opt="1.00")

    expected = {"startDay": None, "endDay": None, "gainers": [], "losers": []}
    assert get_changes(client, user) == expected


def test_a_price_that_is_absent_on_one_day_is_no_change(tmp_path, client, user):
    add_copies(client, user, "Opt", 1)
    add_copies(client, user, "Shock", 1)
    import_prices(tmp_path, 0, Opt=None, Shock="1.00")
    import_prices(tmp_path, 1, Opt="1.00", Shock=None)

    changes = get_changes(client, user)

    assert (changes["gainers"], changes["losers"]) == ([], [])


def test_only_the_largest_changes_are_listed(tmp_path, client, user):
    prices = {f"Card{index}": str(index + 2) for index in range(MAX_CHANGE_COUNT + 1)}
    for name in prices:
        add_copies(client, user, name, 1)
    import_prices(tmp_path, 0, **dict.fromkeys(prices, "1"))
    import_prices(tmp_path, 1, **prices)

    gainers = get_changes(client, user)["gainers"]

    assert (len(gainers), gainers[-1]["cardId"]) == (MAX_CHANGE_COUNT, get_card_id("Card1"))


def test_a_user_sees_no_card_of_another(tmp_path, client, user, other_user):
    add_copies(client, other_user, "Opt", 1)
    import_prices(tmp_path, 0, Opt="1.00")
    import_prices(tmp_path, 1, Opt="2.00")

    assert get_changes(client, user)["gainers"] == []


def test_unknown_period_is_refused(client, user):
    response = client.get("/valuation/price-changes?period=decade", headers=user.headers)

    assert response.status_code == 422
