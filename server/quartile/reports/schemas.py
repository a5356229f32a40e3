from typing import Annotated, Literal

from pydantic import Field

from quartile.schemas import STORABLE_TEXT, ApiModel

ReportReason = Literal["wrongAnswer", "unclearQuestion", "unclearExplanation", "typo", "other"]


class ReportRequest(ApiModel):
    reason: ReportReason
    comment: Annotated[str, Field(max_length=1000), STORABLE_TEXT] | None = None
