from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from quartile.auth.dependencies import CurrentUserId
from quartile.database import DatabaseSession
from quartile.path_parameters import PublishedQuestionId
from quartile.progress import answers, favourites, history, pull, sessions, stats
from quartile.progress.schemas import (
    AnswerBatchRequest,
    AnswerBatchResponse,
    FavouriteRequest,
    HistoryResetRequest,
    ProgressPage,
    SessionRequest,
    StatsResponse,
)
from quartile.schemas import Acknowledgement

router = APIRouter(tags=["progress"])


@router.put("/sessions/{id}")
def save_session(
    session_id: Annotated[UUID, Path(alias="id")],
    body: SessionRequest,
    user_id: CurrentUserId,
    session: DatabaseSession,
) -> Acknowledgement:
    """Create a test session with its items, or advance its `status` and `completedAt`."""
    sessions.save_test_session(session, user_id, session_id, body)
    session.commit()
    return Acknowledgement()


@router.post("/answers")
def record_answers(
    body: AnswerBatchRequest, user_id: CurrentUserId, session: DatabaseSession
) -> AnswerBatchResponse:
    """Grade and store answers. The first answer to each (`sessionId`, `questionId`) stands."""
    results = answers.record_answers(session, user_id, body.answers)
    session.commit()
    return AnswerBatchResponse(results=results)


@router.put("/favourites/{questionId}")
def save_favourite(
    body: FavouriteRequest,
    user_id: CurrentUserId,
    question_id: PublishedQuestionId,
    session: DatabaseSession,
) -> Acknowledgement:
    """Flag or unflag a question. The last request to arrive wins."""
    favourites.save_favourite(session, user_id, question_id, body.favourite)
    session.commit()
    return Acknowledgement()


@router.get("/me/progress")
def get_progress(
    user_id: CurrentUserId,
    session: DatabaseSession,
    after_revision: Annotated[int, Query(alias="afterRevision", ge=0)] = 0,
) -> ProgressPage:
    """Return a page of the records that changed after `afterRevision`."""
    return pull.load_progress_page(session, user_id, after_revision)


@router.get("/me/stats")
def get_stats(user_id: CurrentUserId, session: DatabaseSession) -> StatsResponse:
    """Return the stats that the server derives from the user's answers."""
    return stats.load_stats(session, user_id)


@router.delete("/me/history")
def reset_history(
    user_id: CurrentUserId,
    session: DatabaseSession,
    keep_favourites: Annotated[bool, Query(alias="keepFavourites")] = True,
    body: HistoryResetRequest | None = None,
) -> Acknowledgement:
    """Delete the records that the body lists or, with no body, the whole history."""
    history.reset_history(session, user_id, body, keep_favourites)
    session.commit()
    return Acknowledgement()
