from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from quartile.schemas import STORABLE_TEXT, ApiModel

RESET_CODE_LENGTH = 6

# EmailStr trims the address and limits it to 254 characters.
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(min_length=1, max_length=128), STORABLE_TEXT]
NewPassword = Annotated[str, Field(min_length=8, max_length=128), STORABLE_TEXT]


class Credentials(ApiModel):
    email: Email
    password: Password


class NewCredentials(ApiModel):
    email: Email
    password: NewPassword


class RefreshTokenRequest(ApiModel):
    refresh_token: Annotated[str, Field(max_length=2048), STORABLE_TEXT]


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(NewCredentials):
    code: Annotated[
        str, StringConstraints(strip_whitespace=True, pattern=rf"^[0-9]{{{RESET_CODE_LENGTH}}}$")
    ]


class AuthResponse(ApiModel):
    access_token: str
    refresh_token: str
    user_id: UUID
    email: str
