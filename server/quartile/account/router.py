from fastapi import APIRouter

from quartile.account import service
from quartile.account.schemas import Preferences
from quartile.auth.dependencies import CurrentUserId
from quartile.database import DatabaseSession
from quartile.schemas import Acknowledgement

router = APIRouter(tags=["account"])


@router.put("/me/preferences")
def save_preferences(
    body: Preferences, user_id: CurrentUserId, session: DatabaseSession
) -> Acknowledgement:
    """Replace the exam date and daily goal. The last request to arrive wins."""
    service.save_preferences(session, user_id, body)
    session.commit()
    return Acknowledgement()


@router.delete("/me")
def delete_account(user_id: CurrentUserId, session: DatabaseSession) -> Acknowledgement:
    """Delete the account and all of its data."""
    service.delete_account(session, user_id)
    session.commit()
    return Acknowledgement()
