import pytest


def assert_no_defects(defects):
    """Fail with one line for each of `defects`, without a traceback."""
    if lines := [str(defect) for defect in defects]:
        pytest.fail("\n".join(lines), pytrace=False)
