import pytest

from tests.bank.assertions import assert_no_defects
from tests.bank.similarity import find_duplicate_questions, find_similar_texts
from tests.bank.targets import SUBJECT_IDS


@pytest.fixture(scope="module")
def duplicate_pairs(active_entries):
    return find_duplicate_questions(active_entries)


@pytest.mark.parametrize("subject_id", SUBJECT_IDS)
def test_no_stem_nearly_duplicates_another(duplicate_pairs, subject_id):
    assert_no_defects(
        second.location.create_problem(f"The stem nearly duplicates that of {first.item.id}.")
        for first, second in duplicate_pairs
        if subject_id in (first.subject_id, second.subject_id)
    )


def test_no_passage_nearly_duplicates_another(active_entries):
    texts_by_id = {
        entry.passage.id: entry.passage.text for entry in active_entries if entry.passage
    }
    passage_ids = list(texts_by_id)

    index_pairs = find_similar_texts(texts_by_id.values())

    assert [(passage_ids[first], passage_ids[second]) for first, second in index_pairs] == []
