import re

import pytest

from quartile.content.source.tex import MATH_PLACEHOLDER, mask_math
from tests.bank.assertions import assert_no_defects
from tests.bank.targets import TIP_COUNT


@pytest.fixture
def tips(bank):
    return [entry.item for entry in bank.tips if not entry.item.retired]


def count_words(text):
    """Count a TeX expression as one word, and Markdown punctuation as none."""
    tokens = mask_math(text).split()
    return sum(bool(re.search(rf"[\w{MATH_PLACEHOLDER}]", token)) for token in tokens)


def test_tip_count_meets_the_table(tips):
    tip_count = len(tips)

    assert tip_count >= TIP_COUNT


def test_each_tip_has_300_to_700_words(tips):
    word_counts = {tip.id: count_words(tip.body) for tip in tips}

    assert_no_defects(
        f"{tip_id} has {word_count} words."
        for tip_id, word_count in word_counts.items()
        if not 300 <= word_count <= 700
    )
