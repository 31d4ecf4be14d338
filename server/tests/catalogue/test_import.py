import gzip
import json
import os
from datetime import UTC, datetime
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from unittest.mock import Mock

import pytest
from sqlmodel import select

from ninepocket.catalogue.__main__ import main
from ninepocket.catalogue.feed_source import CatalogueImportError, FeedSource
from ninepocket.catalogue.importer import acquire_import_lock, import_catalogue
from ninepocket.catalogue.models import Card, CardSet, CatalogueImport, Printing
from ninepocket.catalogue.tasks import import_configured_feed
from ninepocket.settings import get_settings
from ninepocket.worker import app as worker_app
from tests.support.feeds import build_record, encode_lines, import_records, write_feed

RECORDS = [build_record("Opt"), build_record("Shock", "2")]
REPRICED_RECORD = build_record("Opt", usd="9.00")
REPRICED_LINES = encode_lines([REPRICED_RECORD, RECORDS[1]])


def read_catalogue(session):
    session.expire_all()
    models = (CatalogueImport, CardSet, Card, Printing)
    return [row.model_dump() for model in models for row in session.exec(select(model))]


@pytest.fixture
def feed_url(tmp_path):
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def test_counts_each_paper_printing_of_a_set_once(tmp_path, session):
    import_records(tmp_path, [*RECORDS, RECORDS[0], build_record("Digital", games=["arena"])])
    assert session.exec(select(CardSet.card_count)).all() == [2]


def test_describes_an_unlisted_set_from_its_records(tmp_path, session):
    import_records(tmp_path, [build_record(set="new", set_name="Preview")])
    assert session.exec(select(CardSet.set_code, CardSet.name)).all() == [("new", "Preview")]


def test_collects_the_titles_of_all_printings_on_one_card(tmp_path, session):
    import_records(tmp_path, [build_record(), build_record("Opt", "2", flavor_name="Chöose")])
    card = session.exec(select(Card)).one()
    assert (card.search_text, card.printing_count) == ("| opt | choose |", 2)


def test_the_same_records_in_another_order_change_no_row(tmp_path, session):
    records = [build_record("Opt", str(number), oracle_text=str(number)) for number in range(5)]
    first_import = import_records(tmp_path, records)

    import_records(tmp_path, reversed(records))

    for model in (CardSet, Card, Printing):
        assert set(session.exec(select(model.version))) == {first_import.version}


def test_keeps_a_printing_that_left_the_feed(tmp_path, session):
    import_records(tmp_path, RECORDS)
    import_records(tmp_path, RECORDS[:1], allow_shrink=True)
    assert len(session.exec(select(Printing)).all()) == 2


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "no paper printing"),
        (gzip.compress(REPRICED_LINES)[:-4], "truncated"),
        (gzip.compress(REPRICED_LINES)[:60], "truncated"),
        (REPRICED_LINES[:-20], "line 2 is malformed"),
        (encode_lines([REPRICED_RECORD]), "may be truncated"),
        (b"<html>Bad gateway</html>", "line 1 is malformed"),
        (REPRICED_LINES + encode_lines([build_record("Duress", usd="-1")]), "line 3 is malformed"),
        (REPRICED_LINES + encode_lines([build_record("Duress", id=None)]), "line 3 is malformed"),
        (REPRICED_LINES + encode_lines([build_record("Duress", artist="\0")]), "invalid value"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_a_bad_feed_leaves_the_catalogue_intact(tmp_path, session, content, message):
    import_records(tmp_path, RECORDS)
    expected = read_catalogue(session)

    with pytest.raises(CatalogueImportError, match=message):
        import_catalogue(write_feed(tmp_path, content))

    assert read_catalogue(session) == expected


def test_refuses_to_overlap_another_import(tmp_path, session):
    acquire_import_lock(session)
    with pytest.raises(CatalogueImportError, match="Another catalogue import"):
        import_records(tmp_path, RECORDS)


def test_feed_time_defaults_to_the_time_of_the_file(tmp_path):
    source = write_feed(tmp_path, REPRICED_LINES)
    os.utime(source.cards_location, (0, 1_700_000_000))
    assert import_catalogue(source).feed_time.timestamp() == 1_700_000_000


def test_follows_an_index_url_and_takes_its_time(tmp_path, feed_url):
    write_feed(tmp_path, gzip.compress(REPRICED_LINES))
    index = {"jsonl_download_uri": "cards.jsonl.gz", "updated_at": "2026-07-21T09:00:00+00:00"}
    (tmp_path / "index").write_text(json.dumps(index))

    result = import_catalogue(FeedSource(index_location=f"{feed_url}/index"))

    assert (result.printing_count, result.feed_time) == (2, datetime(2026, 7, 21, 9, tzinfo=UTC))


def test_reports_a_failed_download(feed_url):
    with pytest.raises(CatalogueImportError, match=r"Cannot read .*sets\.json"):
        import_catalogue(FeedSource(f"{feed_url}/cards.jsonl.gz"))


def test_command_takes_the_feed_and_its_time(tmp_path, capsys):
    source = write_feed(tmp_path, REPRICED_LINES)
    main(["--cards", source.cards_location, "--feed-time", "2026-07-21"])
    assert capsys.readouterr().out.splitlines() == [
        "Imported 2 printings as of 2026-07-21T00:00:00+00:00.",
        "Recorded the values of 0 collections.",
    ]


def test_command_has_no_default_feed():
    with pytest.raises(SystemExit, match="No feed is configured"):
        main([])


def test_scheduled_task_imports_the_configured_feed(tmp_path, session, monkeypatch):
    source = write_feed(tmp_path, REPRICED_LINES)
    monkeypatch.setattr(get_settings(), "catalogue_feed", source.cards_location)
    monkeypatch.setattr("ninepocket.catalogue.tasks.record_daily_values", value_task := Mock())

    import_configured_feed()

    value_task.delay.assert_called_once_with()
    assert worker_app.conf.beat_schedule["import-catalogue"]["task"] == import_configured_feed.name
    assert session.exec(select(CatalogueImport.printing_count)).all() == [2]
