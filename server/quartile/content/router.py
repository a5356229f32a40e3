"""The routes that download, announce and upload content."""

import asyncio
import gzip
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, Depends, FastAPI, Request, Response, WebSocket, WebSocketDisconnect

from quartile.content.cache import ContentCache
from quartile.content.publishing import format_refusal, publish_content
from quartile.content.schemas import ContentResponse, ContentUpdate, PublishResult
from quartile.content.service import read_gzipped_content
from quartile.content.source.checker import load_bank
from quartile.content.source.problems import InvalidContentError
from quartile.content.updates import ContentVersionListener
from quartile.content.upload import UPLOAD_REQUEST_BODY, UploadedDirectory, authenticate_publisher
from quartile.database import DatabaseSession
from quartile.errors import ApiError, ErrorCode
from quartile.schemas import Timestamp

MAX_REPORTED_PROBLEMS = 100


@asynccontextmanager
async def run_in_background(coroutine: Coroutine[None, None, None]) -> AsyncIterator[None]:
    """Run `coroutine` as a task, and cancel it when the block exits."""
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(coroutine)
        yield
        task.cancel()


@asynccontextmanager
async def provide_content_state(app: FastAPI) -> AsyncIterator[None]:
    app.state.content_cache = ContentCache()
    app.state.content_listener = ContentVersionListener(app.state.settings.database_url)
    async with run_in_background(app.state.content_listener.listen_forever()):
        yield


router = APIRouter(tags=["content"], lifespan=provide_content_state)


@router.get("/content", response_model=ContentResponse)
def get_content(
    request: Request, session: DatabaseSession, since: Timestamp | None = None
) -> Response:
    """Return the content that changed after `since`, or all of it."""
    body = read_gzipped_content(session, request.app.state.content_cache, since)
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(gzip.decompress(body), media_type="application/json")
    headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
    return Response(body, media_type="application/json", headers=headers)


@router.websocket("/content/updates")
async def stream_content_updates(websocket: WebSocket) -> None:
    """Send a `ContentUpdate` on connect and after each publish. Client messages are ignored."""
    await websocket.accept()
    async with run_in_background(_send_versions(websocket)):
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass


async def _send_versions(websocket: WebSocket) -> None:
    listener: ContentVersionListener = websocket.app.state.content_listener
    with suppress(WebSocketDisconnect):
        async for version in listener.iterate_versions():
            await websocket.send_text(ContentUpdate(content_version=version).model_dump_json())


@router.post(
    "/publisher/content",
    dependencies=[Depends(authenticate_publisher)],
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
def upload_content(directory: UploadedDirectory, session: DatabaseSession) -> PublishResult:
    """Publish a whole content directory. Each part's file name is its path in that directory."""
    try:
        return publish_content(session, load_bank(directory))
    except InvalidContentError as error:
        message = format_refusal(error, MAX_REPORTED_PROBLEMS)
        raise ApiError(ErrorCode.INVALID_CONTENT, message) from error
