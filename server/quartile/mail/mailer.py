"""The interface through which the API sends mail."""

from dataclasses import dataclass
from typing import Annotated, Protocol

from fastapi import Depends, Request


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_message(self, message: MailMessage) -> None: ...


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


AppMailer = Annotated[Mailer, Depends(get_mailer)]
