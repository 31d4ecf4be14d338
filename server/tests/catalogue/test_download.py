import pytest

from tests.support.feeds import build_record, import_records

RECORDS = [build_record("Opt"), build_record("Shock", "2")]


@pytest.fixture(autouse=True)
def sign_in(client, user):
    client.headers.update(user.headers)


def get_manifest(client, since=0):
    return client.get("/catalogue/download", params={"since": since}).json()


def get_page(client, manifest, page):
    params = page | {"since": manifest["since"], "version": manifest["version"]}
    return client.get(f"/catalogue/download/{page['kind']}", params=params)


def download_rows(client, manifest):
    rows_by_kind = {}
    for page in manifest["pages"]:
        rows_by_kind.setdefault(page["kind"], []).extend(get_page(client, manifest, page).json())
    return rows_by_kind


def test_there_is_no_manifest_before_the_first_import(client):
    assert get_manifest(client)["code"] == "catalogue_empty"


def test_first_download_pages_through_every_row_once(client, tmp_path):
    records = [build_record("Opt", str(number)) for number in range(1001)]
    import_records(tmp_path, records)

    manifest = get_manifest(client)

    assert [page["kind"] for page in manifest["pages"]] == ["sets", "cards", *["printings"] * 2]
    card_ids = [row[1] for row in download_rows(client, manifest)["printings"]]
    assert card_ids == [record["id"] for record in records]


def test_pages_are_compressed_and_cacheable(client, tmp_path):
    import_records(tmp_path, [build_record("Opt", str(number)) for number in range(20)])
    manifest = get_manifest(client)

    headers = get_page(client, manifest, manifest["pages"][-1]).headers

    assert headers["Content-Encoding"] == "gzip"
    assert "immutable" in headers["Cache-Control"]


def test_a_current_client_gets_no_pages(client, tmp_path):
    version = import_records(tmp_path, RECORDS).version
    assert get_manifest(client, version)["pages"] == []


def test_a_price_change_travels_without_card_data(client, tmp_path):
    version = import_records(tmp_path, RECORDS).version
    printing_key = download_rows(client, get_manifest(client))["printings"][0][0]
    import_records(tmp_path, [build_record("Opt", usd="3.00"), RECORDS[1]])

    rows = download_rows(client, get_manifest(client, version))

    assert rows == {"prices": [[printing_key, 300, None, None]]}


def test_a_new_printing_travels_with_its_card_and_set(client, tmp_path):
    version = import_records(tmp_path, RECORDS).version
    import_records(tmp_path, [*RECORDS, build_record("Duress", "3")])

    rows = download_rows(client, get_manifest(client, version))

    assert {kind: len(rows[kind]) for kind in rows} == {"sets": 1, "cards": 1, "printings": 1}


def test_a_row_that_changes_during_a_download_arrives_with_the_next(client, tmp_path):
    import_records(tmp_path, RECORDS)
    manifest = get_manifest(client)
    import_records(tmp_path, [build_record("Opt", artist="New"), RECORDS[1]])

    first_rows = download_rows(client, manifest)["printings"]
    next_rows = download_rows(client, get_manifest(client, manifest["version"]))["printings"]

    assert [row[1] for row in next_rows + first_rows] == [record["id"] for record in RECORDS]


def test_an_unknown_client_version_gets_a_full_download(client, tmp_path):
    version = import_records(tmp_path, RECORDS).version
    assert get_manifest(client, version + 1) == get_manifest(client)


def test_a_page_of_an_unknown_version_is_not_found(client, tmp_path):
    import_records(tmp_path, RECORDS)
    manifest = get_manifest(client)

    response = get_page(client, manifest | {"version": 1}, manifest["pages"][0])

    assert response.json()["code"] == "version_not_found"
