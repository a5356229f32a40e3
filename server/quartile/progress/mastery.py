from collections.abc import Iterable

INITIAL_MASTERY = 0.5
# Older answers change the result by less than 0.8 ** 100, which is below 1e-9.
MASTERY_ANSWER_COUNT = 100


def compute_mastery(results: Iterable[bool]) -> float:
    """Fold a subject's `results`, given in (answeredAt, sessionId, position) order."""
    mastery = INITIAL_MASTERY
    for is_correct in results:
        mastery = 0.8 * mastery + (0.2 if is_correct else 0.0)
    return mastery
