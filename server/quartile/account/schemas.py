from pydantic import Field

from quartile.schemas import ApiModel, CalendarDate


class Preferences(ApiModel):
    exam_date: CalendarDate | None
    daily_goal: int | None = Field(ge=1, le=200)
