from fastapi import APIRouter

from quartile.auth.dependencies import CurrentUserId
from quartile.database import DatabaseSession
from quartile.path_parameters import PublishedQuestionId
from quartile.reports import service
from quartile.reports.schemas import ReportRequest
from quartile.schemas import Acknowledgement

router = APIRouter(tags=["reports"])


@router.put("/reports/{questionId}")
def save_report(
    body: ReportRequest,
    user_id: CurrentUserId,
    question_id: PublishedQuestionId,
    session: DatabaseSession,
) -> Acknowledgement:
    """Report a problem with a question, replacing the user's earlier report of it."""
    service.save_report(session, user_id, question_id, body)
    session.commit()
    return Acknowledgement()
