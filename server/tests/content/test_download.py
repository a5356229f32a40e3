import pytest
from sqlalchemy import event

from tests.api_client import get_error
from tests.content.builders import (
    ALGEBRA,
    READING,
    build_chart,
    build_comparison_question,
    build_figure,
    build_multi_blank_question,
    build_question,
)

NO_ROWS = {"subjects": [], "passages": [], "questions": [], "tips": []}


def test_content_is_empty_before_the_first_publish(download_content):
    assert download_content() == {"contentVersion": 0, "publishedAt": None, **NO_ROWS}


def test_single_choice_question_has_every_wire_field(publish_directory, download_content):
    publish_directory()

    content = download_content()

    assert content["questions"] == [
        {
            "id": "5964f9a9-a9cd-5c89-9db7-309dd046f14c",
            "subjectId": "algebra",
            "topic": "Equations",
            "format": "singleChoice",
            "stem": r"If \(2x = 6\), what is \(x\)?",
            "choices": [
                {"id": "a", "text": "3", "explanation": None, "blankIndex": None},
                {"id": "b", "text": "4", "explanation": "This skips a step.", "blankIndex": None},
            ],
            "correctChoiceId": "a",
            "correctChoiceIds": None,
            "requiredChoiceCount": None,
            "rationale": "Divide both sides by 2.",
            "difficulty": 2,
            "passageId": None,
            "comparison": None,
            "figure": None,
            "chart": None,
            "version": 1,
            "retired": False,
            "updatedAt": content["publishedAt"],
        }
    ]


def test_multi_blank_question_lists_its_correct_choices(
    directory, publish_directory, download_content
):
    directory.write_questions(build_multi_blank_question())
    publish_directory()

    [question] = download_content()["questions"]

    assert (question["correctChoiceId"], question["correctChoiceIds"]) == (None, ["a", "c"])


def test_multi_blank_choices_have_their_blank_indexes(
    directory, publish_directory, download_content
):
    directory.write_questions(build_multi_blank_question())
    publish_directory()

    [question] = download_content()["questions"]

    assert [choice["blankIndex"] for choice in question["choices"]] == [0, 0, 1, 1]


@pytest.mark.parametrize("field_name", ["comparison", "figure", "chart"])
def test_optional_part_arrives_as_written(
    directory, publish_directory, download_content, field_name
):
    source_question = build_comparison_question(figure=build_figure(), chart=build_chart())
    directory.write_questions(source_question)
    publish_directory()

    [question] = download_content()["questions"]

    assert question[field_name] == source_question[field_name]


def test_questions_of_a_file_share_its_passage(directory, publish_directory, download_content):
    passage = {"id": "ferries", "text": "Two routes.", "chart": build_chart()}
    directory.write_questions(build_question(), build_question(id="algebra-002"), passage=passage)
    publish_directory()

    content = download_content()

    assert content["passages"] == [passage]
    assert [question["passageId"] for question in content["questions"]] == ["ferries", "ferries"]


def test_subjects_keep_their_file_order(publish_directory, download_content):
    publish_directory()

    assert download_content()["subjects"] == [
        {**READING, "sortOrder": 0, "active": True},
        {**ALGEBRA, "sortOrder": 1, "active": True},
    ]


@pytest.mark.parametrize(
    "text", ["A pen costs $3 and a pad costs $5.", "<script>run()</script>", "a<b and c>d", "2*3*4"]
)
def test_text_arrives_as_typed(directory, publish_directory, download_content, text):
    directory.write_questions(build_question(stem=text))
    directory.write_tip(text)
    publish_directory()

    content = download_content()

    assert (content["questions"][0]["stem"], content["tips"][0]["body"]) == (text, text)


def test_since_returns_only_the_rows_changed_later(directory, publish_directory, download_content):
    directory.write_questions(build_question(), build_question(id="algebra-002"))
    publish_directory()
    cursor = download_content()["publishedAt"]
    directory.write_questions(build_question(stem="Edited."), build_question(id="algebra-002"))
    publish_directory()

    content = download_content(since=cursor)

    assert [question["stem"] for question in content["questions"]] == ["Edited."]
    assert (content["contentVersion"], content["subjects"], content["tips"]) == (2, [], [])


def test_since_covers_several_publishes(directory, publish_directory, download_content):
    publish_directory()
    cursor = download_content()["publishedAt"]
    directory.write_questions(build_question(stem="Edited."))
    publish_directory()
    directory.write_tip("Edited.")
    publish_directory()

    content = download_content(since=cursor)

    assert (len(content["questions"]), len(content["tips"])) == (1, 1)


def test_withdrawn_rows_arrive_as_changes(directory, publish_directory, download_content):
    publish_directory()
    cursor = download_content()["publishedAt"]
    directory.write_questions(build_question(retired=True))
    directory.write_tip(retired=True)
    directory.write_subjects({**READING, "active": False}, ALGEBRA)
    publish_directory()

    content = download_content(since=cursor)

    assert [question["retired"] for question in content["questions"]] == [True]
    assert [tip["retired"] for tip in content["tips"]] == [True]
    assert [subject["active"] for subject in content["subjects"]] == [False]


def test_latest_cursor_returns_no_rows(publish_directory, download_content):
    publish_directory()
    cursor = download_content()["publishedAt"]

    content = download_content(since=cursor)

    assert content == {"contentVersion": 1, "publishedAt": cursor, **NO_ROWS}


def test_publish_during_a_download_is_left_out_whole(
    app, directory, publish_directory, download_content
):
    publish_directory()
    directory.write_tip("Edited.")

    @event.listens_for(app.state.engine, "after_cursor_execute", once=True)
    def publish_after_first_statement(*_):
        publish_directory()

    content = download_content()

    assert (content["contentVersion"], content["tips"][0]["body"]) == (1, "Skip, then return.")
    assert download_content()["contentVersion"] == 2


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"), [("gzip, br", "gzip"), ("identity", None)]
)
def test_body_is_gzipped_if_the_client_accepts_it(
    client, publish_directory, accept_encoding, expected_encoding
):
    publish_directory()

    response = client.get("/content", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json()["contentVersion"] == 1


@pytest.mark.parametrize("since", ["yesterday", "0001-01-01T00:00:00+23:00", "2027-01-10T12:00:00"])
def test_invalid_since_is_refused(client, since):
    response = client.get("/content", params={"since": since})

    assert get_error(response) == (422, "invalidRequest")
