"""Authenticates the publisher and saves an upload as a temporary content directory."""

import re
import secrets
from collections.abc import AsyncIterator
from pathlib import Path
from typing import Annotated

import aiofiles
import aiofiles.os
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.datastructures import UploadFile

from quartile.config import AppSettings
from quartile.content.source.reader import EXPECTED_FILE_NAMES
from quartile.errors import ApiError, ErrorCode

FILES_FIELD_NAME = "files"
MAX_FILE_COUNT = 5_000
MAX_FILE_BYTES = 2_000_000
# A segment can't start with a dot, so no file name leaves the temporary directory.
PATH_SEGMENT = r"[A-Za-z0-9_][A-Za-z0-9_ .-]{0,199}"
SAFE_FILE_NAME = re.compile(
    rf"subjects\.yaml|questions/{PATH_SEGMENT}/{PATH_SEGMENT}\.yaml|tips/{PATH_SEGMENT}\.md"
)
# Declared by hand, because FastAPI would read a `File` parameter before it checks the token.
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": [FILES_FIELD_NAME],
                "properties": {
                    FILES_FIELD_NAME: {
                        "type": "array",
                        "items": {"type": "string", "format": "binary"},
                    }
                },
            }
        }
    },
}

publisher_bearer = HTTPBearer(scheme_name="PublisherToken", auto_error=False)


async def authenticate_publisher(
    settings: AppSettings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(publisher_bearer)],
) -> None:
    if not settings.publisher_token:
        raise ApiError(ErrorCode.NOT_FOUND, "Uploads are off because PUBLISHER_TOKEN is not set.")
    token = credentials.credentials if credentials else ""
    expected_token = settings.publisher_token.get_secret_value()
    if not secrets.compare_digest(token.encode(), expected_token.encode()):
        raise ApiError(ErrorCode.INVALID_TOKEN, "The publisher token is missing or incorrect.")


async def receive_upload(request: Request) -> AsyncIterator[Path]:
    """Yield a temporary directory that holds the request's files under their file names."""
    async with aiofiles.tempfile.TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        async with request.form(max_files=MAX_FILE_COUNT) as form:
            for field_name, upload in form.multi_items():
                if field_name != FILES_FIELD_NAME or not isinstance(upload, UploadFile):
                    message = f"Each part must be a file in the field '{FILES_FIELD_NAME}'."
                    raise ApiError(ErrorCode.INVALID_REQUEST, message)
                await _save_file(upload, directory)
        yield directory


async def _save_file(upload: UploadFile, directory: Path) -> None:
    file_name = upload.filename or ""
    if not SAFE_FILE_NAME.fullmatch(file_name):
        message = f"Invalid file name {file_name!r}. Expected {EXPECTED_FILE_NAMES}, in ASCII."
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    data = await upload.read(MAX_FILE_BYTES + 1)
    if len(data) > MAX_FILE_BYTES:
        message = f"{file_name} is larger than {MAX_FILE_BYTES:,} bytes."
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)

    path = directory / file_name
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    try:
        async with aiofiles.open(path, "xb") as file:
            await file.write(data)
    except FileExistsError:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"{file_name} was uploaded twice.") from None


UploadedDirectory = Annotated[Path, Depends(receive_upload, scope="function")]
