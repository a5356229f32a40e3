from fastapi import APIRouter

from quartile.auth.dependencies import CurrentUserId
from quartile.database import DatabaseSession
from quartile.rank.schemas import RankSnapshot
from quartile.rank.service import compute_rank

router = APIRouter(tags=["rank"])


@router.get("/rank")
def get_rank(user_id: CurrentUserId, session: DatabaseSession) -> RankSnapshot:
    """Rank the user's overall accuracy among all users with at least 50 answers."""
    return compute_rank(session, user_id)
