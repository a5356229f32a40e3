from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from quartile.auth.revisions import get_revision
from quartile.auth.tokens import InvalidTokenError, decode_access_token
from quartile.config import AppSettings
from quartile.database import DatabaseSession

bearer_scheme = HTTPBearer(scheme_name="AccessToken", bearerFormat="JWT", auto_error=False)


def get_current_user_id(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: AppSettings,
    session: DatabaseSession,
) -> UUID:
    if authorization is None:
        raise InvalidTokenError
    user_id = decode_access_token(settings, authorization.credentials)
    get_revision(session, user_id)  # Raises if the account no longer exists.
    return user_id


async def get_client_address(request: Request) -> str:
    """Return the address that rate limits count. For IPv6 it is the /64 that a subscriber holds."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
ClientAddress = Annotated[str, Depends(get_client_address)]
