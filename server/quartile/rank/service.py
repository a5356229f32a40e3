from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from quartile.database import begin_snapshot
from quartile.progress.models import OverallStatRow
from quartile.rank.schemas import RankSnapshot

MIN_RANKED_ANSWERS = 50

# Cross-multiplication compares the two accuracies as exact fractions.
COUNT_PEERS = text("""
    SELECT count(*),
           count(*) FILTER (
               WHERE correct * CAST(:user_answered AS bigint)
                  <= answered * CAST(:user_correct AS bigint)
           )
    FROM overall_stats
    WHERE answered >= :min_answered
""").bindparams(min_answered=MIN_RANKED_ANSWERS)


def compute_rank(session: Session, user_id: UUID) -> RankSnapshot:
    """Compute the percentage of ranked users, this one included, with no higher accuracy."""
    begin_snapshot(session)
    stat = session.get(OverallStatRow, user_id) or OverallStatRow(answered=0, correct=0)
    peer_count, at_or_below_count = session.execute(
        COUNT_PEERS, {"user_answered": stat.answered, "user_correct": stat.correct}
    ).one()
    is_ranked = stat.answered >= MIN_RANKED_ANSWERS
    return RankSnapshot(
        percentile=100 * at_or_below_count // peer_count if is_ranked else None,
        peer_count=peer_count,
        computed_at=datetime.now(UTC),
    )
