"""Finds near-duplicate texts by the Jaccard similarity of their token trigrams."""

import re
from collections import Counter, defaultdict

SIMILARITY_THRESHOLD = 0.75
# A stem with this many tokens identifies a question, whatever its passage, figure or choices.
SPECIFIC_STEM_TOKEN_COUNT = 30
NUMBER = re.compile(r"\d+(?:(?:[.,]|\{,\})\d+)*")
TOKEN = re.compile(r"[^\W\d]+|\d+|[-+=<>^|!]")


def find_duplicate_questions(entries):
    """Return the pairs of `entries` that ask the same question, apart from the stem's numbers."""
    stems = [NUMBER.sub("0", entry.item.stem) for entry in entries]
    pairs = [(entries[first], entries[second]) for first, second in find_similar_texts(stems)]
    return [pair for pair in pairs if not have_different_contexts(*pair)]


def have_different_contexts(first, second):
    """Return whether two similar stems are generic wording applied to different material."""
    if len(TOKEN.findall(first.item.stem)) >= SPECIFIC_STEM_TOKEN_COUNT:
        return False
    contexts = [get_context(first), get_context(second)]
    return first.passage != second.passage or not find_similar_texts(contexts)


def get_context(entry):
    question = entry.item
    texts = []
    if question.comparison:
        texts += [question.comparison.quantity_a, question.comparison.quantity_b]
    if question.figure:
        texts.append(question.figure.alt_text)
    if question.chart:
        texts += [question.chart.title, *question.chart.categories]
    if not texts and (entry.passage or question.stem.startswith("Which")):
        texts = sorted(choice.text for choice in question.choices)
    return " ".join(texts)


def find_similar_texts(texts):
    """Return the index pairs of similar `texts`. Only texts that share a trigram are compared."""
    trigram_sets = [get_trigrams(text) for text in texts]
    indexes_by_trigram = defaultdict(list)
    index_pairs = []
    for index, trigrams in enumerate(trigram_sets):
        shared_counts = Counter()
        for trigram in trigrams:
            shared_counts.update(indexes_by_trigram[trigram])
            indexes_by_trigram[trigram].append(index)
        for other_index, shared_count in shared_counts.items():
            union_count = len(trigrams) + len(trigram_sets[other_index]) - shared_count
            if shared_count / union_count >= SIMILARITY_THRESHOLD:
                index_pairs.append((other_index, index))
    return sorted(index_pairs)


def get_trigrams(text):
    tokens = TOKEN.findall(text.casefold())
    return {tuple(tokens[index : index + 3]) for index in range(max(1, len(tokens) - 2))}
