"""The application factory. Run it with `uvicorn quartile.main:create_app --factory`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from quartile.account.router import router as account_router
from quartile.auth.router import router as auth_router
from quartile.body_limit import BodyLimitMiddleware
from quartile.cache_control import CacheControlMiddleware
from quartile.config import MailSettings, Settings, load_settings
from quartile.content.router import router as content_router
from quartile.database import create_database_engine
from quartile.errors import ErrorResponse, add_error_handlers
from quartile.health import router as health_router
from quartile.mail.mailer import Mailer
from quartile.mail.queue import CeleryMailer, create_celery_app
from quartile.progress.router import router as progress_router
from quartile.rank.router import router as rank_router
from quartile.reports.router import router as reports_router

MAX_UPLOAD_BODY_BYTES = 64 * 1024 * 1024


@asynccontextmanager
async def dispose_engine_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def build_api() -> FastAPI:
    """Build the routes, middleware and error handlers, none of which needs a setting."""
    app = FastAPI(
        title="Quartile API",
        version="1.0.0",
        lifespan=dispose_engine_on_shutdown,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # These two pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(app)
    app.add_middleware(CacheControlMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(
        BodyLimitMiddleware, max_bytes_by_path={"/publisher/content": MAX_UPLOAD_BODY_BYTES}
    )
    app.include_router(health_router)
    app.include_router(auth_router)
    app.include_router(account_router)
    app.include_router(content_router)
    app.include_router(progress_router)
    app.include_router(rank_router)
    app.include_router(reports_router)
    return app


def create_app(settings: Settings | None = None, mailer: Mailer | None = None) -> FastAPI:
    """Create the app. By default, `settings` and `mailer` are configured by the environment."""
    settings = settings or load_settings(Settings)
    app = build_api()
    app.state.settings = settings
    app.state.mailer = mailer or CeleryMailer(create_celery_app(load_settings(MailSettings)))
    app.state.engine = create_database_engine(settings.database_url, settings.database_pool_size)
    app.state.session_semaphore = anyio.Semaphore(settings.database_pool_size)
    return app
