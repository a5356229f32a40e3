from pydantic import Field

from quartile.schemas import ApiModel, Timestamp


class RankSnapshot(ApiModel):
    percentile: int | None = Field(description="Null until the user has 50 answers.")
    peer_count: int
    computed_at: Timestamp
