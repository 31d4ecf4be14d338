import html
import re
from uuid import uuid4

import pytest

from ninepocket.share import binder
from ninepocket.sync.models import Location
from tests.share.conftest import BINDER_PATH
from tests.support.accounts import delete_account, sign_up

NOT_SHARED_MESSAGE = "This binder is no longer shared"

pytestmark = pytest.mark.usefixtures("share_binder")


@pytest.fixture
def three_cards(add_printing, add_entry):
    add_entry(add_printing("Lim-Dûl's Vault", "10", nonfoil_cents=500), added_at=2)
    add_entry(add_printing("Æther Vial", "303"), added_at=3)
    add_entry(add_printing("Shock", "9", nonfoil_cents=200), quantity=3, added_at=1)


def get_page(client, **query):
    return client.get(BINDER_PATH, params=query).text


def get_card_names(page):
    return [html.unescape(name) for name in re.findall(r'class="card-name">(.*?)<', page)]


def get_total(page):
    return re.search(r'class="total">(.*?)<', page)[1]


def test_empty_binder_shows_the_owner_and_a_zero_total(client):
    page = get_page(client)

    assert "<bdi>Alex</bdi>" in page
    assert "No cards here yet" in page
    assert get_total(page) == "$0.00"


def test_total_uses_the_price_of_each_finish(client, add_printing, add_entry):
    printing = add_printing("Shock", nonfoil_cents=1, foil_cents=100, etched_cents=100_000)
    add_entry(printing, quantity=2)
    add_entry(printing, quantity=3, finish="foil")
    add_entry(printing, quantity=4, finish="etched")

    assert get_total(get_page(client)) == "$4,003.02"


def test_total_exceeds_32_bits(client, add_printing, add_entry):
    add_entry(add_printing("Black Lotus", nonfoil_cents=12_345_678), quantity=9999)

    assert get_total(get_page(client)) == "$1,234,444,343.22"


def test_unpriced_count_counts_copies(client, add_printing, add_entry):
    add_entry(add_printing("Shock"), quantity=4)

    assert "4 cards unpriced" in get_page(client)


def test_deleted_and_foreign_entries_are_hidden(client, other_user, add_printing, add_entry):
    add_entry(add_printing("Deleted", nonfoil_cents=100), quantity=0)
    add_entry(add_printing("Foreign", nonfoil_cents=100), user_id=other_user.id)

    page = get_page(client)

    assert (get_card_names(page), get_total(page)) == ([], "$0.00")


def test_private_fields_are_absent(client, session, user, add_printing, add_entry):
    location = Location(
        user_id=user.id,
        id=uuid4(),
        name="Bedroom safe",
        kind="box",
        is_deleted=False,
        created_at=0,
        updated_at=0,
        version=2,
    )
    session.add(location)
    add_entry(
        add_printing("Shock"),
        note="From Grandma",
        purchase_price_cents=7777,
        location_id=location.id,
    )

    page = get_page(client)

    private_values = [user.email, str(user.id), "Bedroom safe", "From Grandma", "77.77", "7777"]
    assert [value for value in private_values if value in page] == []


def test_copies_in_different_locations_form_one_line(client, add_printing, add_entry):
    printing = add_printing("Shock", nonfoil_cents=100)
    add_entry(printing)
    add_entry(printing, quantity=2, location_id=uuid4())

    page = get_page(client)

    assert get_card_names(page) == ["Shock"]
    assert "3 \N{MULTIPLICATION SIGN} $1.00" in page


@pytest.mark.usefixtures("three_cards")
@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("value", ["Shock", "Lim-Dûl's Vault", "Æther Vial"]),
        ("name", ["Æther Vial", "Lim-Dûl's Vault", "Shock"]),
        ("set", ["Shock", "Lim-Dûl's Vault", "Æther Vial"]),
        ("recent", ["Æther Vial", "Lim-Dûl's Vault", "Shock"]),
    ],
)
def test_sort_order(client, sort, expected_names):
    assert get_card_names(get_page(client, sort=sort)) == expected_names


@pytest.mark.usefixtures("three_cards")
@pytest.mark.parametrize(
    ("search_text", "expected_names"),
    [
        ("vault lim-duls", ["Lim-Dûl's Vault"]),
        ("AETHER", ["Æther Vial"]),
        ("%", []),
        ("sh_ck x", []),
    ],
)
def test_search_ignores_case_accents_and_wildcards(client, search_text, expected_names):
    assert get_card_names(get_page(client, q=search_text)) == expected_names


@pytest.mark.usefixtures("three_cards")
def test_search_keeps_the_total_of_the_whole_binder(client):
    assert get_total(get_page(client, q="shock")) == "$11.00"


@pytest.mark.usefixtures("three_cards")
def test_next_link_keeps_the_search_and_the_order(client, monkeypatch):
    monkeypatch.setattr(binder, "PAGE_SIZE", 1)
    first_page = get_page(client, q="v", sort="name")

    next_link = html.unescape(re.search(r'rel="next" href="(.*?)"', first_page)[1])
    second_page = client.get(BINDER_PATH + next_link).text

    assert get_card_names(first_page + second_page) == ["Æther Vial", "Lim-Dûl's Vault"]
    assert 'rel="next"' not in second_page


def test_page_past_the_end_redirects_to_the_last_page(client):
    response = client.get(BINDER_PATH, params={"page": 9}, follow_redirects=False)

    assert response.headers["location"] == "?sort=value&page=1"


@pytest.mark.parametrize("query", [{"page": 0}, {"page": 10**30}, {"sort": "x"}, {"q": "x" * 201}])
def test_invalid_query_shows_a_page(client, query):
    response = client.get(BINDER_PATH, params=query)

    assert response.status_code == 422
    assert response.headers["content-type"].startswith("text/html")


def test_user_text_is_escaped(client, add_printing, add_entry):
    markup = '"><i>100% 🃏'
    owner = sign_up(client, "markup@example.com", markup)
    client.post("/share", json={"shareId": "Markup123456"}, headers=owner.headers)
    add_entry(add_printing(markup), user_id=owner.id)

    page = client.get("/b/Markup123456", params={"q": markup}).text

    assert "<i>" not in page
    assert "<bdi>&#34;&gt;&lt;i&gt;100% 🃏</bdi>" in page


@pytest.mark.usefixtures("three_cards")
def test_link_preview_describes_the_binder(client):
    assert '"og:description" content="5 cards worth $11.00"' in get_page(client)


@pytest.mark.parametrize("path", [BINDER_PATH, "/b/unknown"])
def test_page_is_neither_cached_nor_indexed(client, path):
    headers = client.get(path).headers

    assert headers["cache-control"] == "no-store"
    assert headers["x-robots-tag"] == "noindex, nofollow"
    assert headers["referrer-policy"] == "no-referrer"
    assert headers["content-security-policy"].startswith("default-src 'none'")


def test_revoked_link_is_indistinguishable_from_an_unknown_one(client, user):
    client.delete("/share", headers=user.headers)

    revoked, unknown = client.get(BINDER_PATH), client.get("/b/unknown")

    assert (revoked.status_code, revoked.text) == (404, unknown.text)
    assert NOT_SHARED_MESSAGE in revoked.text


def test_account_deletion_ends_the_link(client, user):
    delete_account(client, user)

    assert NOT_SHARED_MESSAGE in get_page(client)
