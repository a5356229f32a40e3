"""The application factory. Run it with `uvicorn quartile.main:create_app --factory`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from quartile.config import Settings, load_settings
from quartile.database import create_database_engine
from quartile.errors import ErrorResponse, add_error_handlers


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
    app.add_middleware(GZipMiddleware, compresslevel=5)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or load_settings(Settings)
    app = build_api()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url, settings.database_pool_size)
    app.state.session_semaphore = anyio.Semaphore(settings.database_pool_size)
    return app
