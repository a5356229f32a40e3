from datetime import UTC, datetime

import pytest


@pytest.fixture
def clock(time_machine):
    """A stopped clock that a test advances with `shift`."""
    time_machine.move_to(datetime.now(UTC), tick=False)
    return time_machine
