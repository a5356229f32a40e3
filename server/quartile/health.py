from fastapi import APIRouter

from quartile.schemas import Acknowledgement

router = APIRouter(tags=["health"])


@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health() -> Acknowledgement:
    """Report that the process serves requests. The database is not queried."""
    return Acknowledgement()
