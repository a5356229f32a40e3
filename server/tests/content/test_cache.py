from sqlalchemy import event

from quartile.content.cache import MAX_CACHED_BODIES, ContentCache


def record_statements(engine):
    statements = []

    @event.listens_for(engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    return statements


def test_download_with_the_latest_cursor_runs_one_statement(
    app, publish_directory, download_content
):
    publish_directory()
    cursor = download_content()["publishedAt"]
    statements = record_statements(app.state.engine)

    download_content(since=cursor)

    assert len(statements) == 1


def test_equivalent_cursors_share_a_cached_body(app, publish_directory, download_content):
    publish_directory()
    full_content = download_content()
    statements = record_statements(app.state.engine)

    content = download_content(since="2001-02-03T04:05:06.000Z")

    assert content == full_content
    assert not any("questions.stem" in statement for statement in statements)


def test_publish_replaces_the_cached_download(directory, publish_directory, download_content):
    publish_directory()
    download_content()
    directory.write_tip("Edited.")

    publish_directory()

    assert download_content()["tips"][0]["body"] == "Edited."


def test_cache_evicts_its_oldest_body():
    cache = ContentCache()
    for key in range(MAX_CACHED_BODIES + 1):
        cache.get_or_build(key, lambda: b"original")

    assert cache.get_or_build(1, lambda: b"rebuilt") == b"original"
    assert cache.get_or_build(0, lambda: b"rebuilt") == b"rebuilt"
