"""Path parameters that several routers share."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy import select

from quartile.content.models import Question
from quartile.database import DatabaseSession
from quartile.errors import ApiError, ErrorCode


def get_published_question_id(
    question_id: Annotated[UUID, Path(alias="questionId")], session: DatabaseSession
) -> UUID:
    if session.scalar(select(Question.id).where(Question.id == question_id)) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Question {question_id} does not exist.")
    return question_id


PublishedQuestionId = Annotated[UUID, Depends(get_published_question_id)]
